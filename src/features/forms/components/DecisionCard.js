import { useTranslation } from 'react-i18next';

import { ReplyCard } from '@/components/ReplyCard';

import { STATUS_STYLES } from '../statusStyles';

/** `review` is a submission, or a version of one, that an administrator has decided. */
export function DecisionCard({ review }) {
  const { t } = useTranslation();
  return (
    <ReplyCard
      {...STATUS_STYLES[review.decision]}
      label={t(`forms.statuses.${review.decision}`)}
      text={review.decisionNote}
      authorName={review.decidedByName}
      timestamp={review.decidedAt}
    />
  );
}
