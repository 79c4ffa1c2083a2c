import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/ui';

export function DuePill({ dueState: { status, tone, dayCount } }) {
  const { t } = useTranslation();
  if (status === 'notDue') return null;
  return (
    <StatusPill
      tone={tone}
      icon={status === 'overdue' ? 'alert-circle' : 'clock'}
      label={t(`assets.due.${status}`, { count: dayCount })}
    />
  );
}
