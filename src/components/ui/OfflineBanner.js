import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@/lib/session/hooks';
import { formatTimestamp } from '@/lib/time/dates';

import { IconLabel } from './IconLabel';
import { Text } from './Text';

export function OfflineBanner({ query }) {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mx-4 mt-2 flex-row flex-wrap items-center gap-x-2 rounded-field bg-text px-3.5 py-2.5"
    >
      <IconLabel icon="wifi-off" label={t('common.offline')} color="background" weight="bold" />
      {query?.dataUpdatedAt > 0 && (
        <Text variant="caption" color="surfaceMuted">
          {t('common.lastUpdated', { time: formatTimestamp(query.dataUpdatedAt, new Date()) })}
        </Text>
      )}
    </View>
  );
}
