import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { isEntryOverdue } from '@/lib/queries/agenda';

export function RowCaption({ entry, now, children }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted">
      {isEntryOverdue(entry, now) && (
        <Text variant="caption" weight="bold" color="danger">
          {t('tasks.overduePrefix')}
        </Text>
      )}
      {children}
    </Text>
  );
}
