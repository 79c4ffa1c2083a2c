import { useEffect, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

const MINUTE_MS = 60_000;

/** Returns the current time, updated on each full minute and on return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));
  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(new Date()), MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timeoutId);
  }, [now]);
  return now;
}
