import { createEmitter } from '@/lib/data/createEmitter';

/**
 * A PushGateway that the dev panel and tests drive. It starts with permission granted and with no
 * device token, as a build without push configuration has.
 *
 * @param {object} [options.launchTap] The tap that launched the app, delivered once.
 */
export function createPushGateway({
  permissionStatus = 'granted',
  deviceToken = null,
  launchTap = null,
} = {}) {
  const pushes = createEmitter();
  const taps = createEmitter();
  const tokenChanges = createEmitter();
  const state = {
    permissionStatus,
    promptCount: 0,
    deviceToken,
    launchTap,
    badgeCount: 0,
    channels: [],
    presentedNotifications: [],
  };

  return {
    register: async () => state.deviceToken,
    onTokenChange: tokenChanges.subscribe,
    onReceive: pushes.subscribe,
    onTap(handler) {
      if (state.launchTap) handler(state.launchTap);
      state.launchTap = null;
      return taps.subscribe(handler);
    },
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      if (state.permissionStatus === 'undetermined') {
        state.promptCount += 1;
        state.permissionStatus = 'granted';
      }
      return state.permissionStatus;
    },
    async configureChannels(channels) {
      state.channels = channels;
    },
    async setBadgeCount(count) {
      state.badgeCount = count;
    },
    async dismissNotifications(shouldDismiss) {
      state.presentedNotifications = state.presentedNotifications.filter(
        (notification) => !shouldDismiss(notification),
      );
    },

    state,
    emitPush: pushes.emit,
    /** Takes a push's or a reminder's data, plus `action` for a tap on an action button. */
    emitTap: taps.emit,
    setPermissionStatus(status) {
      state.permissionStatus = status;
    },
    rotateToken(nextDeviceToken) {
      state.deviceToken = nextDeviceToken;
      tokenChanges.emit(nextDeviceToken);
    },
  };
}
