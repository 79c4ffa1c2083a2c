import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { Headline, Section } from '@/components/ui';

import { AnswerList } from './AnswerList';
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
export function SubmissionContent({ title, questions, answers, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline eyebrow={t('forms.submission')} title={title} />
      {children}
      <Section title={t('forms.answers')}>
        <AnswerList questions={questions} answers={answers} />
      </Section>
    </>
  );
}
