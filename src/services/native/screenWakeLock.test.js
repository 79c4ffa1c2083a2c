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

it('resolves releaseLock when the activity has been destroyed', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('Unable to deactivate keep awake'));

  await expect(createScreenWakeLock().releaseLock()).resolves.toBeDefined();
});
