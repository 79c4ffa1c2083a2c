import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';

import { useSubmissionStatus } from '../outbox/outboxStore';
import { STATUS_STYLES } from '../statusStyles';

export function SubmissionPill({ draft, decision }) {
  const { t } = useTranslation();
  const status = useSubmissionStatus(draft, decision);
  return <StatusPill label={t(`forms.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
