import { useQuery } from '@tanstack/react-query';

import { showErrorToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { AttachmentPreview } from './AttachmentPreview';

/** The preview of an Attachment in the file store. */
export function LocalAttachment({ attachment, children }) {
  const { fileStore } = useServices();
  const { path, mimeType } = attachment;
  const { data: imageUri } = useQuery({
    queryKey: ['fileUri', path],
    queryFn: () => fileStore.getUri(path),
    enabled: mimeType.startsWith('image/'),
    staleTime: 'static',
    meta: { isLocal: true },
  });
  return (
    <AttachmentPreview
      attachment={attachment}
      imageUri={imageUri}
      onOpen={() => fileStore.openFile(path, { mimeType }).catch(showErrorToast)}
    >
      {children}
    </AttachmentPreview>
  );
}
