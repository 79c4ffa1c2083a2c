import { useCallback, useEffect, useRef } from 'react';

/** After this long without input, the kiosk resets for the next visitor. */
export const IDLE_TIMEOUT_MS = 60_000;

/** Returns a function that starts or restarts the timer. `onTimeout` must be a stable function. */
export function useTimer(onTimeout, durationMs) {
  const timeoutIdRef = useRef(null);
  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);
  return useCallback(() => {
    clearTimeout(timeoutIdRef.current);
    timeoutIdRef.current = setTimeout(onTimeout, durationMs);
  }, [onTimeout, durationMs]);
}
