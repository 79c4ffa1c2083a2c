import { permissionStore } from '@/lib/device/notificationPermission';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { mockAppState, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';

const setAppState = mockAppState();

async function renderWithPendingReminder() {
  const account = buildAccount();
  const results = [buildReminderPlan(account.memberships[0])];
  const services = createTestServices({ account, replies: { 'GET /me/reminders': { results } } });
  const { unmount } = await renderSettledApp({ services });
  const [reminder] = await services.reminderScheduler.listReminders();
  const scheduleReminder = jest.spyOn(services.reminderScheduler, 'scheduleReminder');
  return { services, unmount, reminder, scheduleReminder };
}

it('schedules a listed reminder again on foreground', async () => {
  const { reminder, scheduleReminder } = await renderWithPendingReminder();

  await setAppState('active');

  expect(scheduleReminder.mock.calls).toEqual([[reminder]]);
});

it('schedules a listed reminder again at an offline start', async () => {
  const { services, unmount, reminder, scheduleReminder } = await renderWithPendingReminder();
  unmount();
  services.networkMonitor.setConnected(false);

  await renderSettledApp({ services });

  expect(scheduleReminder.mock.calls).toEqual([[reminder]]);
});

it('follows a change of permission without fetching the plans again', async () => {
  const { services } = await renderWithPendingReminder();
  services.pushGateway.setPermissionStatus('denied');

  await runAndSettle(() => permissionStore.setState({ status: 'denied' }));

  expect(await services.reminderScheduler.listReminders()).toEqual([]);
  expect(services.backend.listRequests('GET /me/reminders')).toHaveLength(1);
});
