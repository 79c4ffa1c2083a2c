import { create } from 'zustand';

/** `position` is `{pageX, pageY}` while a second tap there would be part of a double tap. */
export const useLastTapStore = create(() => ({ position: null }));

/** A press from a screen reader or a keyboard has no position. */
export function recordTap(pressEvent) {
  const { pageX, pageY } = pressEvent?.nativeEvent ?? {};
  if (pageX) useLastTapStore.setState({ position: { pageX, pageY } });
}

export function clearLastTap() {
  useLastTapStore.setState({ position: null });
}
