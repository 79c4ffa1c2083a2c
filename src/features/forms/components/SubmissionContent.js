import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { Headline, Section } from '@/components/ui';

import { AnswerList } from './AnswerList';
import { STATUS_STYLES } from '../statusStyles';

/** Children go inside the status card. */
export function SubmissionContent({ title, status, message, questions, answers, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline eyebrow={t('forms.submission')} title={title} />
      <MessageCard
        {...STATUS_STYLES[status]}
        title={t(`forms.statuses.${status}`)}
        message={message}
      >
        {children}
      </MessageCard>
      <Section title={t('forms.answers')}>
        <AnswerList questions={questions} answers={answers} />
      </Section>
    </>
  );
}
