import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Requests `url` until its server accepts the connection, and returns the body. */
export async function fetchOnceListening(url) {
  let response;
  while (!response) {
    try {
      response = await fetch(url);
    } catch {
      // An unreferenced timer lets the process exit when the server has failed to start.
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  const body = await response.text();
  if (!response.ok) throw new Error(`Request failed: url=${url} status=${response.status}`);
  return body;
}

/** Resolves once Metro has built the preview, which it does on the first request for the bundle. */
export async function buildPreview(appUrl) {
  const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchOnceListening(appUrl));
  await fetchOnceListening(new URL(bundlePath, appUrl));
}
