import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  DEFAULT_ACTION_IDENTIFIER,
  dismissNotificationAsync,
  getBadgeCountAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

// A push that FCM displayed has no data, but its identifier contains the tag that the server set.
const FCM_TAG_PATTERN = /[?&]tag=([\da-f-]+)_([\da-f-]+)/;

/** Returns null for a notification that names no membership, such as a badge update. */
function readData({ request }) {
  if (request.content.data?.membershipId) return request.content.data;
  const [, membershipId, id] = FCM_TAG_PATTERN.exec(request.identifier) ?? [];
  return membershipId ? { membershipId, id } : null;
}

/** In the foreground the system shows reminders; the app draws its own banner for a push. */
async function handleNotification(notification) {
  const isReminder = readData(notification)?.isReminder === true;
  return {
    shouldShowBanner: isReminder,
    shouldShowList: isReminder,
    shouldPlaySound: isReminder,
    shouldSetBadge: false,
  };
}

function toDeviceToken({ type, data }) {
  return { platform: type, token: data };
}

// Android 13 reports 'denied' before the first prompt, so `status` is not used.
function toPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Resolves with null when the build has no push configuration or the provider is unreachable. */
async function register() {
  try {
    return toDeviceToken(await getDevicePushTokenAsync());
  } catch {
    return null;
  }
}

function onTokenChange(handler) {
  const subscription = addPushTokenListener((token) => handler(toDeviceToken(token)));
  return () => subscription.remove();
}

/** Calls `handler` with the data of each push that arrives in the foreground. */
function onReceive(handler) {
  const subscription = addNotificationReceivedListener((notification) => {
    const data = readData(notification);
    if (data && !data.isReminder) handler(data);
  });
  return () => subscription.remove();
}

/**
 * Calls `handler` once per tap on a push or reminder, including the tap that launched the app.
 * The argument is the notification's data, plus `action` for a tap on an action button.
 */
function onTap(handler) {
  let previousTapKey = null;

  function handleResponse({ actionIdentifier, notification }) {
    clearLastNotificationResponse();
    const { identifier } = notification.request;
    const data = readData(notification);
    // The launch tap can reach the listener as well.
    const tapKey = `${identifier}/${notification.date}/${actionIdentifier}`;
    if (!data || tapKey === previousTapKey) return;
    previousTapKey = tapKey;
    const action = actionIdentifier === DEFAULT_ACTION_IDENTIFIER ? undefined : actionIdentifier;
    // Android keeps a notification displayed after a tap on one of its buttons.
    if (action) dismissNotificationAsync(identifier);
    handler({ ...data, action });
  }

  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** @param {{id: string, name: string, isUrgent: boolean}[]} channels */
async function configureChannels(channels) {
  if (Platform.OS !== 'android') return;
  for (const { id, name, isUrgent } of channels) {
    const importance = isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
    await setNotificationChannelAsync(id, { name, importance });
  }
}

async function setBadgeCount(count) {
  // On Android, setting 0 also dismisses every displayed notification, reminders included.
  if ((await getBadgeCountAsync()) !== count) await setBadgeCountAsync(count);
}

/** Dismisses each displayed notification for which `shouldDismiss({membershipId, id})` is true. */
async function dismissNotifications(shouldDismiss) {
  for (const notification of await getPresentedNotificationsAsync()) {
    const data = readData(notification);
    if (data && shouldDismiss(data))
      await dismissNotificationAsync(notification.request.identifier);
  }
}

/** Each `on…` function returns the function that unsubscribes. */
export function createPushGateway() {
  setNotificationHandler({ handleNotification });
  return {
    register,
    onTokenChange,
    onReceive,
    onTap,
    getPermissionStatus: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
    configureChannels,
    setBadgeCount,
    dismissNotifications,
  };
}
