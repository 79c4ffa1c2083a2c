import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export function createDeviceCalendar() {
  return {
    /**
     * Opens the system's form for `{title, startDate, endDate, allDay, location, notes}`. Resolves
     * with 'saved', 'denied' or 'closed'; Android does not report whether the entry was saved.
     */
    async addEntry(entry) {
      if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
        return 'denied';
      }
      const { action } = await createEventInCalendarAsync(entry);
      return action === 'saved' ? 'saved' : 'closed';
    },
  };
}
