import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel, ProgressBar, Text } from '@/components/ui';
import { formatFileSize, joinDetails } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';

import { findEntry } from '../cache/cacheEntries';
import { useFileCacheState } from '../cache/useFileCache';

/** The file's size with its download progress, its offline mark or its date. */
export function FileStatus({ file, isCentered = false }) {
  const { t } = useTranslation();
  const progress = useFileCacheState(({ progressById }) => progressById[file.id]);
  const isCached = useFileCacheState(({ entries }) => Boolean(findEntry(entries, file.id)));
  const size = formatFileSize(file.sizeBytes);

  if (progress !== undefined) {
    const percentage = Math.round(progress * 100);
    return (
      <View className="gap-1.5 self-stretch">
        <Text variant="caption" color="textMuted" className={isCentered ? 'text-center' : ''}>
          {joinDetails(size, t('files.downloadProgress', { percentage }))}
        </Text>
        <ProgressBar label={t('files.downloading')} progress={progress} />
      </View>
    );
  }
  if (isCached) {
    const label = joinDetails(size, t('files.availableOffline'));
    return <IconLabel icon="check-circle" color="primaryText" label={label} />;
  }
  return (
    <Text variant="caption" color="textMuted">
      {joinDetails(size, formatShortDay(file.updatedAt))}
    </Text>
  );
}
