import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setLocaleSource } from '@/lib/locale/locale';

import { createApp } from './createApp';
import { buildAccount } from '../../dev/fixtures/account';
import { buildNotification, buildNotificationPage } from '../../dev/fixtures/notifications';
import { buildReminderPlan } from '../../dev/fixtures/reminders';
import { renderSettledApp, runAndSettle } from '../../dev/testing/notifications';
import { pressControl } from '../../dev/testing/presses';

async function renderAndSelectGerman() {
  const account = buildAccount();
  const replies = { 'GET /me/reminders': { results: [buildReminderPlan(account.memberships[0])] } };
  const app = await renderSettledApp({ url: '/profile', account, replies });
  await pressControl('button', /Language/);
  await pressControl('radio', 'Deutsch');
  return app;
}

it('translates a screen that was already open', async () => {
  await renderAndSelectGerman();
  await runAndSettle(router.back);
  expect(screen.getByText('Abmelden')).toBeOnTheScreen();
});

it('returns to the phone’s language', async () => {
  await renderAndSelectGerman();
  await pressControl('radio', 'Wie mein Handy');
  expect(screen.getByRole('radio', { name: 'Same as my phone' })).toBeChecked();
});

it('reports the language with the phone’s region at once', async () => {
  const { backend } = await renderAndSelectGerman();
  expect(backend.listRequests('GET /me').at(-1).headers['Accept-Language']).toBe('de-GB');
});

it('reschedules a pending reminder', async () => {
  const { services } = await renderAndSelectGerman();
  const [reminder] = await services.reminderScheduler.listReminders();
  expect(reminder.body).toMatch(/ um \d\d:\d\d/);
});

it('renames the notification channels and action buttons', async () => {
  const { pushGateway, reminderScheduler } = (await renderAndSelectGerman()).services;
  expect(pushGateway.state.channels[0].name).toBe('Neue Events');
  expect(reminderScheduler.state.labels.decline).toBe('Ich kann nicht');
});

it('restores the language when a background task starts the app', async () => {
  const { services, backend, unmount } = await renderAndSelectGerman();
  unmount();
  setLocaleSource(services.localeSource);

  await createApp(services).reminderSync.syncReminders();

  expect(backend.listRequests('GET /me/reminders').at(-1).headers['Accept-Language']).toBe('de-GB');
});

it('refetches the text that the server renders', async () => {
  const buildReply = (title) => buildNotificationPage([buildNotification({ title })]);
  const replies = { 'GET /notifications': buildReply('Cancelled: Regatta') };
  const { backend, session } = await renderSettledApp({ url: '/notifications', replies });
  backend.setReply('GET /notifications', buildReply('Abgesagt: Regatta'));

  await runAndSettle(() => session.languagePreference.saveMemberLanguage('de'));

  expect(screen.getByText('Abgesagt: Regatta')).toBeOnTheScreen();
});
