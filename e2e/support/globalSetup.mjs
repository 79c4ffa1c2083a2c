import addresses from './addresses.js';
import { buildPreview, fetchOnceListening } from '../../dev/scripts/readiness.mjs';

const READY_TIMEOUT_MS = 600_000;

/** Waits as `npm run dev` does, so that the first test's timeout does not include the build. */
export default async function waitUntilReady() {
  // The polling timers are unreferenced, so this one also keeps the process alive.
  const timeoutId = setTimeout(() => {
    throw new Error(`The development server is not ready: timeout_ms=${READY_TIMEOUT_MS}`);
  }, READY_TIMEOUT_MS);
  await Promise.all([
    fetchOnceListening(`${addresses.API_URL}/health`),
    buildPreview(addresses.APP_URL),
  ]).finally(() => clearTimeout(timeoutId));
}
