import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createScreenWakeLock } from './screenWakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('releases the tag that it acquired', async () => {
  const wakeLock = createScreenWakeLock();

  await wakeLock.acquireLock();
  await wakeLock.releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
