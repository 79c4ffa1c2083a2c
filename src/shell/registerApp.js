import '@/theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { registerReminderTasks } from '@/features/events/reminders/reminderSync';
import { setLocaleSource } from '@/lib/locale/locale';
import { createSession } from '@/lib/session/createSession';

import { AppProviders } from './AppProviders';

const routes = require.context('../../app', true, /\.js$/);

/** Starts the app with the capabilities in `services`. Both entry points call this. */
export function registerApp(services) {
  preventAutoHideAsync();
  setLocaleSource(services.localeSource);
  const session = createSession(services);
  registerReminderTasks(session, services);
  registerRootComponent(() => (
    <AppProviders services={services} session={session}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
  return session;
}
