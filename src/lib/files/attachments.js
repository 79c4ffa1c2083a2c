import { i18n } from '@/i18n';

import { DRAFTS_DIRECTORY } from '../drafts/storageNames';
import { formatFileSize } from '../locale/text';

/**
 * A picked file that has been copied to the file store.
 * @typedef {{path: string, name: string, mimeType: string, sizeBytes: number}} Attachment
 */

const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;
// The precision of formatFileSize.
const SIZE_STEP_BYTES = (1024 * 1024) / 10;

/** Returns the text that explains why the picked file cannot be attached, or null. */
export function getFileSizeError({ name, sizeBytes }) {
  if (sizeBytes === 0) return i18n.t('forms.attachments.empty', { name });
  if (sizeBytes <= MAX_ATTACHMENT_BYTES) return null;
  return i18n.t('forms.attachments.tooLarge', {
    name,
    // A size just over the limit would be rounded to the limit itself.
    size: formatFileSize(Math.max(sizeBytes, MAX_ATTACHMENT_BYTES + SIZE_STEP_BYTES)),
    limit: formatFileSize(MAX_ATTACHMENT_BYTES),
  });
}

/**
 * Copies a picked file out of the cache, which the system may purge.
 * @returns {Promise<Attachment>}
 */
export async function storePickedFile(services, membershipId, { uri, name, mimeType, sizeBytes }) {
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? '';
  const path = `${membershipId}/${DRAFTS_DIRECTORY}/${services.generateUuid()}${extension}`;
  await services.fileStore.copyFile(uri, path);
  return { path, name, mimeType, sizeBytes };
}
