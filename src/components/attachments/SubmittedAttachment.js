import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadAuthorizedFile } from '@/lib/files/downloads';
import { useMembership } from '@/lib/session/hooks';
import { showErrorToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { AttachmentPreview } from './AttachmentPreview';
import { IconButton, Spinner } from '../ui';

/**
 * A file on the server. A photo downloads at once; the copy lasts while it is on screen.
 * Children replace its button.
 */
export function SubmittedAttachment({ attachment, children }) {
  const { t } = useTranslation();
  const services = useServices();
  const { fileStore } = services;
  const { api, membershipId } = useMembership();
  const [directory] = useState(() => `${membershipId}/attachments/${services.generateUuid()}`);
  const { id, name, mimeType } = attachment;
  const path = `${directory}/${name}`;
  const isPhoto = mimeType === 'image/jpeg';

  const download = useQuery({
    queryKey: ['fileUri', path],
    async queryFn({ signal }) {
      await downloadAuthorizedFile(services, api, { apiPath: `/uploads/${id}`, path, signal });
      return fileStore.getUri(path);
    },
    enabled: isPhoto,
    staleTime: 'static',
    meta: { isLocal: true },
  });

  useEffect(
    () => () => {
      fileStore.deleteDirectory(directory);
    },
    [fileStore, directory],
  );

  async function shareAttachment() {
    try {
      if (!download.data) await download.refetch({ cancelRefetch: false, throwOnError: true });
      await fileStore.openFile(path, { mimeType });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <AttachmentPreview
      attachment={attachment}
      imageUri={isPhoto ? download.data : null}
      onOpen={shareAttachment}
    >
      {download.isFetching ? (
        <Spinner />
      ) : (
        (children ?? (
          <IconButton
            icon="share"
            tone="muted"
            label={t('forms.attachments.share', { name })}
            onPress={shareAttachment}
          />
        ))
      )}
    </AttachmentPreview>
  );
}
