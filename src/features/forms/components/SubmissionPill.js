import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';

import { useSubmissionStatus } from '../outbox/outboxStore';
import { STATUS_STYLES } from '../statusStyles';

export function SubmissionPill({ draft }) {
  const { t } = useTranslation();
  const status = useSubmissionStatus(draft);
  return <StatusPill label={t(`forms.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
