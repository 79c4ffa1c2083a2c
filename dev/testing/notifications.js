import { BROADCAST_SPREAD_MS } from '@/lib/queries/updates';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, renderApp } from './renderApp';

/** Long enough for a batch of updates to be handled and for its refetches to render. */
const SETTLE_DURATION_MS = 400;

/** Runs `action`, then the requests, batches and renders that it starts. */
export async function runAndSettle(action) {
  await act(async () => {
    await action();
  });
  await advanceTime(SETTLE_DURATION_MS);
}

/** Sends `frames` through the socket, and waits out the longest delay of their refetches. */
export async function emitFrames({ socketConnector }, ...frames) {
  await runAndSettle(() => frames.forEach(socketConnector.emitFrame));
  await advanceTime(BROADCAST_SPREAD_MS);
}

/** `renderApp`, resolved once the first screen has loaded. */
export async function renderSettledApp(options) {
  const app = renderApp(options);
  await screen.findAllByRole('button');
  await advanceTime(SETTLE_DURATION_MS);
  return app;
}

/** Call before rendering. Returns the function that moves the app to 'active' or 'background'. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => runAndSettle(() => [...listeners].forEach((listener) => listener(state)));
}
