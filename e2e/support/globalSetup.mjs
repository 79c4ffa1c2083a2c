import addresses from './addresses.js';
import { buildPreview, fetchOnceListening } from '../../dev/scripts/readiness.mjs';

/** Waits as `npm run dev` does, so that the first test's timeout does not include the build. */
export default async function waitUntilReady() {
  await Promise.all([
    fetchOnceListening(`${addresses.API_URL}/health`),
    buildPreview(addresses.APP_URL),
  ]);
}
