import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  const handleStateChange = useEffectEvent((state) => {
    if (state === 'active') callback();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleStateChange(state));
    return () => subscription.remove();
  }, []);
}
