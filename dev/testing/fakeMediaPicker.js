import { createMediaPicker } from '../services/mediaPicker';

/** Each pick takes the next file from `queueFile`, and is cancelled when there is none. */
export function createFakeMediaPicker() {
  const queuedFiles = [];
  const takeQueuedFile = async () => queuedFiles.shift() ?? null;
  return {
    ...createMediaPicker(takeQueuedFile),
    queueFile: (file) => queuedFiles.push(file),
    recoverPhoto: takeQueuedFile,
    releaseFile: async () => {},
  };
}
