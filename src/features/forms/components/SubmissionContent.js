import { useTranslation } from 'react-i18next';

import { NoticeCard } from '@/components/NoticeCard';
import { Headline, Section } from '@/components/ui';

import { AnswerList } from './AnswerList';
import { STATUS_STYLES } from '../statusStyles';

/** Children go inside the status card. */
export function SubmissionContent({ title, status, message, questions, answers, children }) {
  const { t } = useTranslation();
  return (
    <>
      <Headline eyebrow={t('forms.submission')} title={title} />
      <NoticeCard
        {...STATUS_STYLES[status]}
        title={t(`forms.statuses.${status}`)}
        message={message}
      >
        {children}
      </NoticeCard>
      <Section title={t('forms.answers')}>
        <AnswerList questions={questions} answers={answers} />
      </Section>
    </>
  );
}
