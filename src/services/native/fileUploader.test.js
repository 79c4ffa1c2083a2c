import { File, UploadType } from 'expo-file-system';

import { createFileUploader } from './fileUploader';

jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

const UPLOAD_URL = 'http://127.0.0.1/uploads';
const file = { uri: 'file:///documents/1.pdf', name: 'Müller.pdf', mimeType: 'application/pdf' };

function uploadFile(upload, options) {
  File.mockImplementation(() => ({ upload }));
  return createFileUploader().uploadFile(UPLOAD_URL, file, options);
}

it('sends a multipart part named file, with the original name as a parameter', async () => {
  const upload = jest.fn();
  const options = { headers: { 'X-Tenant-Id': '1' }, signal: new AbortController().signal };

  await uploadFile(upload, options);

  expect(upload).toHaveBeenCalledWith(
    UPLOAD_URL,
    expect.objectContaining({
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { name: 'Müller.pdf' },
    }),
  );
});

it.each([
  [200, 0.25],
  [-1, 0],
])('reports 50 bytes of totalBytes=%p as the fraction %p', async (totalBytes, expected) => {
  const onProgress = jest.fn();
  const upload = (url, options) => options.onProgress({ bytesSent: 50, totalBytes });

  await uploadFile(upload, { onProgress });

  expect(onProgress).toHaveBeenCalledWith(expected);
});
