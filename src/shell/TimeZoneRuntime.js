import { useState } from 'react';

import { useForegroundEffect } from '@/lib/device/useForegroundEffect';
import { useDraftStore } from '@/lib/drafts/hooks';
import { useServices } from '@/services/ServicesContext';

/**
 * Reloads the app after the phone's zone has changed. Hermes keeps the zone that it started in for
 * `Date` while `Intl` follows the phone (facebook/hermes#1751), so days would shift.
 */
export function TimeZoneRuntime() {
  const { localeSource, reloadApp } = useServices();
  const draftStore = useDraftStore();
  const [initialTimeZone] = useState(() => localeSource.getSettings().timeZone);

  useForegroundEffect(async () => {
    if (localeSource.getSettings().timeZone === initialTimeZone) return;
    await draftStore.waitForWrites();
    // A reload would lose the changes that could not be stored.
    if (!draftStore.hasWriteError()) await reloadApp();
  });

  return null;
}
