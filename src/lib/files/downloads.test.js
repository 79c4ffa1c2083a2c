import { DOWNLOAD_IDLE_TIMEOUT_MS, downloadAuthorizedFile } from './downloads';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createSession } from '../session/createSession';

const REFRESHED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

jest.useFakeTimers();

/** Resolves with the file store and the error code, which is undefined after a success. */
async function runDownload(handleDownload, options) {
  const services = createTestServices({ replies: { 'POST /auth/refresh': REFRESHED_TOKENS } });
  services.fileStore.setDownloadHandler(handleDownload);
  const session = createSession(services);
  await session.restoreSession();
  const request = { apiPath: '/report', path: 'membership/report.pdf', ...options };
  const errorCode = await downloadAuthorizedFile(services, session.accountApi, request).catch(
    (error) => error.code,
  );
  return { fileStore: services.fileStore, errorCode };
}

function throwIfAborted(signal) {
  if (signal.aborted) throw new Error('The operation was aborted.');
}

it('repeats the download with a refreshed token after a 401', async () => {
  const { fileStore } = await runDownload(jest.fn(() => 1).mockRejectedValueOnce({ status: 401 }));

  expect(fileStore.downloads[1].headers.Authorization).toBe('Bearer access-2');
});

it.each([
  [{}, 'unreachable'],
  [{ status: 404 }, 'not_found'],
  [{ status: 503 }, 'service_unavailable'],
  [{ isStorageFull: true }, 'device_storage_full'],
])('converts the failure %j to the code %s', async (failure, expectedCode) => {
  const { errorCode } = await runDownload(() => Promise.reject(failure));

  expect(errorCode).toBe(expectedCode);
});

it('times out when no bytes arrive', async () => {
  const { errorCode } = await runDownload(({ signal }) => {
    jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS);
    throwIfAborted(signal);
  });

  expect(errorCode).toBe('timeout');
});

it('does not time out while bytes arrive', async () => {
  const { errorCode } = await runDownload(({ signal, onProgress }) => {
    for (const fraction of [0.5, 1]) {
      jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
      onProgress(fraction);
    }
    throwIfAborted(signal);
  });

  expect(errorCode).toBeUndefined();
});

it('stops the download when the signal aborts', async () => {
  const controller = new AbortController();
  function abortDuringDownload({ signal }) {
    controller.abort();
    throwIfAborted(signal);
  }

  const { errorCode } = await runDownload(abortDuringDownload, { signal: controller.signal });

  expect(errorCode).toBe('cancelled');
});
