import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const ACTIONS_BY_CATEGORY_ID = {
  eventReminder: ['directions', 'decline'],
  eventReminderWithoutSite: ['decline'],
};
const ANDROID_12_API_LEVEL = 31;

/** Registers the Android channel and the action buttons under the given labels. */
async function configureLabels(labels) {
  // An action that stays in the background never reaches a terminated app.
  const buildAction = (identifier) => ({
    identifier,
    buttonTitle: labels[identifier],
    options: { opensAppToForeground: true },
  });
  for (const [categoryId, actions] of Object.entries(ACTIONS_BY_CATEGORY_ID)) {
    await setNotificationCategoryAsync(categoryId, actions.map(buildAction));
  }
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channel,
      importance: AndroidImportance.HIGH,
    });
  }
}

/** Replaces any pending reminder with the same `id`. */
function scheduleReminder({ id, remindAt, title, body, actions, data }) {
  const categoryIdentifier = Object.keys(ACTIONS_BY_CATEGORY_ID).find(
    (categoryId) => ACTIONS_BY_CATEGORY_ID[categoryId].join() === actions.join(),
  );
  return scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      // iOS reports a date trigger back as an interval, so the time travels in `data`.
      data: { ...data, remindAt },
      ...(categoryIdentifier && { categoryIdentifier }),
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: remindAt, channelId: CHANNEL_ID },
  });
}

function parseRequest({ identifier, content }) {
  const { remindAt, ...data } = content.data;
  const actions = ACTIONS_BY_CATEGORY_ID[content.categoryIdentifier] ?? [];
  return { id: identifier, remindAt, title: content.title, body: content.body, actions, data };
}

async function listReminders() {
  const requests = await getAllScheduledNotificationsAsync();
  return requests.filter(({ content }) => content.data?.isReminder).map(parseRequest);
}

async function cancelTenantReminders(tenantId) {
  const reminders = (await listReminders()).filter(({ data }) => data.tenantId === tenantId);
  await Promise.all(reminders.map(({ id }) => cancelScheduledNotificationAsync(id)));
}

export function createReminderScheduler() {
  return {
    configureLabels,
    listReminders,
    scheduleReminder,
    cancelReminder: cancelScheduledNotificationAsync,
    cancelTenantReminders,
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings: () =>
      startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig.android.package}`,
      }),
  };
}
