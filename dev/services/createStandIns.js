import { createBackgroundTasks } from './backgroundTasks';
import { createDeviceCalendar } from './deviceCalendar';
import { createHealthSource } from './healthSource';
import { createLinkOpener } from './linkOpener';
import { createNetworkMonitor } from './networkMonitor';
import { createPushGateway } from './pushGateway';
import { createReminderScheduler } from './reminderScheduler';
import { createScreenWakeLock } from './screenWakeLock';

/** The stand-ins that the browser preview and the Jest tests share. */
export function createStandIns() {
  return {
    networkMonitor: createNetworkMonitor(),
    pushGateway: createPushGateway(),
    reminderScheduler: createReminderScheduler(),
    backgroundTasks: createBackgroundTasks(),
    deviceCalendar: createDeviceCalendar(),
    healthSource: createHealthSource(),
    screenWakeLock: createScreenWakeLock(),
    linkOpener: createLinkOpener(),
    crashReporter: { recordError: (error) => console.error(error) },
    // A browser owns its image cache and has no hardware Back button.
    imageCache: { clearImages: async () => {} },
    backHandler: { addEventListener: () => ({ remove() {} }) },
  };
}
