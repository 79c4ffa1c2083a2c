import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { Headline, Section } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';

import { AnswerList } from './AnswerList';
import { useDependantLabel } from '../family';
import { STATUS_STYLES } from '../statusStyles';

export function StatusCard({ status, message, children }) {
  const { t } = useTranslation();
  return (
    <MessageCard {...STATUS_STYLES[status]} title={t(`forms.statuses.${status}`)} message={message}>
      {children}
    </MessageCard>
  );
}

/** Children go between the title and the answers. */
export function SubmissionContent({ title, dependantId, questions, answers, children }) {
  const dependantLabel = useDependantLabel(dependantId);
  const { t } = useTranslation();
  return (
    <>
      <Headline eyebrow={joinDetails(t('forms.submission'), dependantLabel)} title={title} />
      {children}
      <Section title={t('forms.answers')}>
        <AnswerList questions={questions} answers={answers} />
      </Section>
    </>
  );
}
