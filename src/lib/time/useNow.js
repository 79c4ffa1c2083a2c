import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from '../device/useForegroundEffect';

/** Returns the current time, updated on each full minute and on return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setNow(new Date()),
      millisecondsInMinute - (Date.now() % millisecondsInMinute),
    );
    return () => clearTimeout(timeoutId);
  }, [now]);
  return now;
}
