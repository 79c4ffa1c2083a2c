import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => {
  const mockListener = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
    addNotificationReceivedListener: mockListener(),
    addNotificationResponseReceivedListener: mockListener(),
    addPushTokenListener: mockListener(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getBadgeCountAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setBadgeCountAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

const PUSH_DATA = { id: 'a1', membershipId: 'b2', targetType: 'event', targetId: 'c3' };
const REMINDER_DATA = { membershipId: 'b2', targetType: 'event', targetId: 'c3', isReminder: true };

const handler = jest.fn();
let gateway;

function buildNotification(data, identifier = 'request-1') {
  return { date: 1, request: { identifier, content: { data }, trigger: null } };
}

function buildResponse(data, actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER) {
  return { actionIdentifier, notification: buildNotification(data) };
}

function setLastResponse(response) {
  Notifications.getLastNotificationResponse.mockReturnValue(response);
}

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  setLastResponse(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
  gateway = createPushGateway();
});

describe('register', () => {
  it('resolves with the device token', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

    expect(await gateway.register()).toEqual({ platform: 'ios', token: 'abc' });
  });

  it('resolves with null in a build without push configuration', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue({ code: 'E_REGISTRATION_FAILED' });

    expect(await gateway.register()).toBeNull();
  });
});

it('reports a rotated token without fetching it', () => {
  gateway.onTokenChange(handler);

  emitEvent(Notifications.addPushTokenListener, { type: 'android', data: 'rotated' });

  expect(handler).toHaveBeenCalledWith({ platform: 'android', token: 'rotated' });
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

it.each([
  ['a reminder', REMINDER_DATA, true],
  ['a push', PUSH_DATA, false],
  ['a badge update', null, false],
])('sets the foreground presentation of %s', async (_, data, isShown) => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification(data))).toEqual({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
});

it('passes only pushes to onReceive', () => {
  gateway.onReceive(handler);

  for (const data of [REMINDER_DATA, null, PUSH_DATA]) {
    emitEvent(Notifications.addNotificationReceivedListener, buildNotification(data));
  }

  expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
});

describe('onTap', () => {
  it('delivers the launch tap only to the first subscriber', () => {
    setLastResponse(buildResponse(PUSH_DATA));

    gateway.onTap(handler);
    gateway.onTap(handler);

    expect(handler.mock.calls).toEqual([[PUSH_DATA]]);
  });

  it('ignores the launch tap when the listener repeats it', () => {
    setLastResponse(buildResponse(PUSH_DATA));
    gateway.onTap(handler);

    emitEvent(Notifications.addNotificationResponseReceivedListener, buildResponse(PUSH_DATA));

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('passes the identifier of an action button', () => {
    gateway.onTap(handler);

    const response = buildResponse(REMINDER_DATA, 'directions');
    emitEvent(Notifications.addNotificationResponseReceivedListener, response);

    expect(handler).toHaveBeenCalledWith({ ...REMINDER_DATA, action: 'directions' });
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps permission %j to %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.requestPermissionsAsync.mockResolvedValue(permission);

  expect(await gateway.getPermissionStatus()).toBe(expectedStatus);
  expect(await gateway.requestPermission()).toBe(expectedStatus);
});

it('creates channels only on Android', async () => {
  await gateway.configureChannels([
    { id: 'visit_arrived', name: 'Visitors', isUrgent: true },
    { id: 'post_published', name: 'News', isUrgent: false },
  ]);

  const androidCalls = [
    ['visit_arrived', { name: 'Visitors', importance: 6 }],
    ['post_published', { name: 'News', importance: 5 }],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? androidCalls : [],
  );
});

it.each([
  [2, [[0]]],
  [0, []],
])('clears a badge of %i only when that changes it', async (currentCount, expectedCalls) => {
  Notifications.getBadgeCountAsync.mockResolvedValue(currentCount);

  await gateway.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(expectedCalls);
});

it('dismisses matching notifications by their data or FCM tag', async () => {
  const fcmIdentifier = 'expo-notifications://foreign_notifications?tag=b2_d4&id=0';
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification(PUSH_DATA, 'own'),
    buildNotification({ ...PUSH_DATA, membershipId: 'e5' }, 'other'),
    buildNotification({ 'android.title': 'News' }, fcmIdentifier),
  ]);

  await gateway.dismissNotifications(({ membershipId }) => membershipId === 'b2');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['own'], [fcmIdentifier]]);
});
