import { useTranslation } from 'react-i18next';

import { Headline, Section } from '@/components/ui';

import { AnswerList } from './AnswerList';
import { StatusCard } from './StatusCard';

/** Children go inside the status card. */
export function SubmissionContent({ title, status, message, questions, answers, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline eyebrow={t('forms.submission')} title={title} />
      <StatusCard status={status} title={t(`forms.statuses.${status}`)} message={message}>
        {children}
      </StatusCard>
      <Section title={t('forms.answers')}>
        <AnswerList questions={questions} answers={answers} />
      </Section>
    </>
  );
}
