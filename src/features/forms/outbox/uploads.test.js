import { screen } from '@testing-library/react-native';

import { DEFAULT_RETRY_AFTER_MS } from '@/lib/api/createConnection';
import { UPLOAD_IDLE_TIMEOUT_MS } from '@/lib/files/uploads';

import { RETRY_DELAYS_MS } from './startOutbox';
import { buildField } from '../../../../dev/fixtures/forms';
import { buildUploadReply, getUploadUrl } from '../../../../dev/fixtures/uploads';
import { buildErrorReply } from '../../../../dev/testing/fakeBackend';
import { pressButton } from '../../../../dev/testing/presses';
import { advanceTime } from '../../../../dev/testing/renderApp';
import {
  buildSubmitReply,
  renderForm,
  setConnected,
  SUBMIT_OPERATION,
} from '../../../../dev/testing/renderForm';

const TOTAL_RETRY_DELAY_MS = RETRY_DELAYS_MS[0] + RETRY_DELAYS_MS[1];
const SERVER_ERROR = buildErrorReply(500, 'server_error');

async function fillAttachmentForm(replies) {
  const fields = [buildField('Photo', 'photo'), buildField('Quote', 'document')];
  const app = await renderForm(fields, { replies });
  await app.attachFile('Take photo: Photo');
  await app.attachFile('Choose file: Quote', { name: 'quote.pdf' });
  return app;
}

/** Submits two files. The second upload stalls halfway; later uploads succeed. */
async function submitWithStalledUpload() {
  const reply = jest.fn(buildUploadReply);
  reply.mockImplementationOnce(buildUploadReply).mockReturnValueOnce(new Promise(() => {}));
  const app = await fillAttachmentForm({ 'POST /uploads': reply });
  await pressButton('Submit');
  return app;
}

it('renders progress in bytes across all attachments', async () => {
  await submitWithStalledUpload();

  expect(screen.getByText('3 MB of 4 MB')).toBeOnTheScreen();
});

it('completes with every attachment after a restart during an upload', async () => {
  const app = await submitWithStalledUpload();

  await app.restartApp('/');

  expect(await screen.findByText('“Damage report” was sent.')).toBeOnTheScreen();
  expect(app.listSubmitBodies()).toMatchObject([
    { answers: { photo: getUploadUrl('bow.jpg'), quote: getUploadUrl('quote.pdf') } },
  ]);
});

it('repeats only the stalled upload after the idle timeout', async () => {
  const app = await submitWithStalledUpload();

  await advanceTime(UPLOAD_IDLE_TIMEOUT_MS + RETRY_DELAYS_MS[0]);

  expect(app.listUploadedNames()).toEqual(['bow.jpg', 'quote.pdf', 'quote.pdf']);
});

it('repeats only the upload that the server has expired', async () => {
  const reply = jest.fn(buildSubmitReply);
  reply.mockReturnValueOnce(buildErrorReply(409, 'upload_expired', { photo: ['Expired.'] }));
  const app = await fillAttachmentForm({ [SUBMIT_OPERATION]: reply });

  await pressButton('Submit');

  expect(app.listUploadedNames()).toEqual(['bow.jpg', 'quote.pdf', 'bow.jpg']);
});

it('keeps the local copies until the server has the submission', async () => {
  const reply = jest.fn(buildSubmitReply).mockReturnValueOnce(SERVER_ERROR);
  const { services } = await fillAttachmentForm({ [SUBMIT_OPERATION]: reply });
  await pressButton('Submit');
  expect(services.fileStore.fileSizes.size).toBe(2);

  await advanceTime(RETRY_DELAYS_MS[0]);

  expect(services.fileStore.fileSizes.size).toBe(0);
});

it('reopens the draft with a field error when the server refuses a file', async () => {
  await fillAttachmentForm({ 'POST /uploads': buildErrorReply(413, 'file_too_large') });

  await pressButton('Submit');

  expect(await screen.findByText('Files can be up to 20 MB.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove quote.pdf')).toBeOnTheScreen();
});

it('asks for a file again when its local copy is missing', async () => {
  const { services } = await fillAttachmentForm();
  services.fileStore.fileSizes.clear();

  await pressButton('Submit');

  expect(await screen.findByText(/no longer on your phone/)).toBeOnTheScreen();
});

it('waits out the request limit without using an attempt', async () => {
  const reply = jest.fn(() => buildErrorReply(429, 'too_many_requests'));
  await fillAttachmentForm({ 'POST /uploads': reply });
  await pressButton('Submit');

  await advanceTime(3.5 * DEFAULT_RETRY_AFTER_MS);

  expect(reply).toHaveBeenCalledTimes(4);
});

it('uses no attempt when the network drops during an upload', async () => {
  const app = await submitWithStalledUpload();
  app.backend.setReply(SUBMIT_OPERATION, SERVER_ERROR);

  await setConnected(app, false);
  await setConnected(app, true);
  await advanceTime(TOTAL_RETRY_DELAY_MS);

  expect(app.listSubmitBodies()).toHaveLength(3);
});
