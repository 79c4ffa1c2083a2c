import { useCallback, useEffect, useRef } from 'react';

/** Returns a function that starts or restarts the timer. `onTimeout` must be a stable function. */
export function useTimer(onTimeout, durationMs) {
  const timeoutIdRef = useRef(null);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);
  return useCallback(() => {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(onTimeout, durationMs);
  }, [onTimeout, durationMs]);
}
