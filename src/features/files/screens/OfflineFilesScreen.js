import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ConfirmButton';
import { Card, ProgressBar, QueryList, Screen, ScreenHeader, Text } from '@/components/ui';
import { formatFileSize } from '@/lib/locale/text';
import { showErrorToast } from '@/lib/ui/toast';

import { MAX_CACHE_BYTES, sumEntrySizes } from '../cache/cacheEntries';
import { useFileCache, useFileCacheState } from '../cache/useFileCache';
import { FileRow } from '../components/FileRow';

function UsageCard({ byteCount }) {
  const { t } = useTranslation();
  const usage = t('files.offline.usage', {
    size: formatFileSize(byteCount),
    limit: formatFileSize(MAX_CACHE_BYTES),
  });
  return (
    <Card className="mb-2.5 gap-3">
      <Text variant="heading">{usage}</Text>
      <ProgressBar label={usage} progress={Math.ceil((byteCount / MAX_CACHE_BYTES) * 100) / 100} />
      <Text variant="caption" color="textMuted">
        {t('files.offline.explanation')}
      </Text>
    </Card>
  );
}

function ClearButton() {
  const { t } = useTranslation();
  const fileCache = useFileCache();
  return (
    <ConfirmButton
      icon="trash-2"
      label={t('files.offline.clear')}
      confirmation={{
        title: t('files.offline.confirmTitle'),
        message: t('files.offline.confirmMessage'),
        confirmLabel: t('files.offline.confirm'),
      }}
      onConfirm={() => fileCache.clearFiles().catch(showErrorToast)}
    />
  );
}

export function OfflineFilesScreen() {
  const { t } = useTranslation();
  const entries = useFileCacheState((state) => (state.isRestored ? state.entries : undefined));
  const files = entries?.map(({ file }) => file) ?? [];
  const hasFiles = files.length > 0;
  const section = {
    key: 'files',
    title: t('files.offline.listTitle'),
    detail: t('files.offline.fileCount', { count: files.length }),
    items: files,
  };

  return (
    <Screen
      header={
        <ScreenHeader eyebrow={t('files.offline.eyebrow')} title={t('files.offline.title')} />
      }
      footer={hasFiles && <ClearButton />}
    >
      <QueryList
        query={{ data: entries }}
        refreshControl={undefined}
        header={hasFiles ? <UsageCard byteCount={sumEntrySizes(entries)} /> : null}
        sections={[section]}
        renderItem={(file) => <FileRow file={file} />}
        empty={{
          icon: 'download',
          title: t('files.offline.empty.title'),
          message: t('files.offline.empty.message'),
          action: {
            label: t('files.offline.empty.action'),
            onPress: () => router.navigate('/files'),
          },
        }}
      />
    </Screen>
  );
}
