import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

function addEntry(platformVersion, action) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platformVersion);
  createEventInCalendarAsync.mockResolvedValue({ action, id: null });
  return createDeviceCalendar().addEntry({ title: 'Club dinner' });
}

it.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('maps the dialog action %s to %s', async (action, expectedResult) => {
  expect(await addEntry('17.0', action)).toBe(expectedResult);
});

it('requires permission only on iOS 16', async () => {
  expect(await addEntry('16.4', 'done')).toBe(
    Platform.select({ ios: 'denied', android: 'closed' }),
  );
});
