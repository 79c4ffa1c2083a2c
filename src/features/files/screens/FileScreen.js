import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BackButton,
  Button,
  ErrorState,
  IconButton,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useDeduplicatedMutation } from '@/lib/api/useDeduplicatedMutation';
import { showFailureToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { useFileDetails, useLocalCopyQuery } from '../api';
import { FileStatus } from '../components/FileStatus';
import { FileSummary, FileSummarySkeleton } from '../components/FileSummary';
import { PdfPreview } from '../components/PdfPreview';
import { ZoomableImage } from '../components/ZoomableImage';
import { getFileType } from '../fileTypes';

const PREVIEW_COMPONENTS = { pdf: PdfPreview, image: ZoomableImage };

/** `sendFile` is the file store's `openFile` or `shareFile`. */
function useFileAction(sendFile, localCopy) {
  const { t } = useTranslation();
  // Android rejects a second share sheet while one is open.
  const { mutate } = useDeduplicatedMutation({
    mutationFn: () => sendFile(localCopy.path, { mimeType: localCopy.file.mimeType }),
    onError: () => showFailureToast(t('files.shareFailed')),
    meta: { hasOwnErrorDisplay: true },
  });
  return () => mutate();
}

function PreviewHeader({ file, onShare }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2.5">
      <BackButton />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="rowTitle" weight="bold" numberOfLines={2}>
          {file.name}
        </Text>
        <FileStatus file={file} />
      </View>
      <IconButton icon="share" label={t('files.share')} onPress={onShare} />
    </View>
  );
}

export function FileScreen() {
  const { t } = useTranslation();
  const { query, file } = useFileDetails(useLocalSearchParams().id);
  const copyQuery = useLocalCopyQuery(file);
  const localCopy = copyQuery.data;
  const { fileStore } = useServices();
  const openFile = useFileAction(fileStore.openFile, localCopy);
  const shareFile = useFileAction(fileStore.shareFile, localCopy);
  const [unreadablePath, setUnreadablePath] = useState(null);
  const Preview = localCopy && PREVIEW_COMPONENTS[getFileType(localCopy.file).preview];

  if (Preview && localCopy.path !== unreadablePath) {
    return (
      <Screen header={<PreviewHeader file={file} onShare={shareFile} />}>
        <Preview
          key={localCopy.path}
          uri={localCopy.uri}
          label={file.name}
          onError={() => setUnreadablePath(localCopy.path)}
        />
      </Screen>
    );
  }

  function retryDownload() {
    // The download also fails when the file has been replaced since its details loaded.
    query.refetch();
    copyQuery.refetch();
  }

  function renderContent() {
    const errorTitle = t('files.openFailed');
    if (!file) {
      return (
        <QueryPlaceholder
          query={query}
          errorTitle={errorTitle}
          skeleton={<FileSummarySkeleton />}
        />
      );
    }
    if (copyQuery.isLoadingError) {
      return <ErrorState title={errorTitle} error={copyQuery.error} onRetry={retryDownload} />;
    }
    return <FileSummary file={file} message={localCopy && t('files.noPreview')} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader>
          {localCopy && <IconButton icon="share" label={t('files.share')} onPress={shareFile} />}
        </ScreenHeader>
      }
      footer={
        localCopy && (
          <Button icon="external-link" label={t('files.openOrShare')} onPress={openFile} />
        )
      }
    >
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
