import '@/theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { registerReminderTasks } from '@/features/reminders/reminderSync';
import { setLocaleSource } from '@/lib/locale/locale';

import { AppProviders } from './AppProviders';
import { createApp } from './createApp';

const routes = require.context('../../app', true, /\.js$/);

/** Starts the app with the capabilities in `services`. Both entry points call this. */
export function registerApp(services) {
  preventAutoHideAsync();
  setLocaleSource(services.localeSource);
  const app = createApp(services);
  registerReminderTasks(app.reminderSync, services);
  registerRootComponent(() => (
    <AppProviders app={app}>
      <ExpoRoot context={routes} />
    </AppProviders>
  ));
  return app;
}
