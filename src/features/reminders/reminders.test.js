import { act, fireEvent, screen } from '@testing-library/react-native';

import { UPDATE_BATCH_MS } from '@/lib/reminders/useReminderSync';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { createPushGateway } from '../../../dev/services/pushGateway';
import { mockAppState } from '../../../dev/testing/notifications';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const account = buildAccount();
const plan = buildReminderPlan(account.memberships[0]);
const eventUpdate = {
  tenantId: plan.tenantId,
  type: 'event',
  id: plan.targetId,
  isPersonal: true,
};

async function renderSettings(options) {
  const setAppState = mockAppState();
  const app = renderApp({
    url: '/settings/reminders',
    account,
    replies: {
      'GET /me/reminders': { results: [] },
      'PUT /me/scheduled-reminders': null,
      'GET /me/reminder-preference': { defaultOffsetMin: 60 },
      'PUT /me/reminder-preference': ({ body }) => body,
    },
    ...options,
  });
  await screen.findByText('1 hour before it starts');
  await advanceTime(UPDATE_BATCH_MS);
  return { ...app, setAppState };
}

it.each([
  ['an update of the member’s RSVP', ({ session }) => act(() => session.updates.emit(eventUpdate))],
  ['a return to the foreground', ({ setAppState }) => setAppState('active')],
])('reconciles after %s', async (description, emitTrigger) => {
  const app = await renderSettings();
  app.backend.setReply('GET /me/reminders', { results: [plan] });

  await emitTrigger(app);
  await advanceTime(UPDATE_BATCH_MS + 50);

  expect(await app.services.reminderScheduler.listReminders()).toHaveLength(1);
});

it('reconciles after an edit of an event with a pending reminder', async () => {
  const { session, services, backend, setAppState } = await renderSettings();
  backend.setReply('GET /me/reminders', { results: [plan] });
  await setAppState('active');
  backend.setReply('GET /me/reminders', { results: [{ ...plan, title: 'Renamed' }] });

  act(() => session.updates.emit({ ...eventUpdate, isPersonal: false }));
  await advanceTime(UPDATE_BATCH_MS + 50);

  expect(await services.reminderScheduler.listReminders()).toMatchObject([{ title: 'Renamed' }]);
});

it('batches a burst of live updates into one request', async () => {
  const { session, backend } = await renderSettings();
  const initialCount = backend.listRequests('GET /me/reminders').length;

  act(() => Array(20).fill(eventUpdate).forEach(session.updates.emit));
  await advanceTime(2 * UPDATE_BATCH_MS);

  expect(backend.listRequests('GET /me/reminders')).toHaveLength(initialCount + 1);
});

it.each([
  ['1 day', '1 day before it starts'],
  ['Remind me', 'Off'],
])('saves the default offset with "%s"', async (label, expectedSubtitle) => {
  await renderSettings();

  fireEvent.press(screen.getByText(label));
  await advanceTime(50);

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

it('opens the exact-alarm settings', async () => {
  const { services } = await renderSettings();

  fireEvent.press(screen.getByText('Get reminders on time'));

  expect(services.reminderScheduler.state.exactAlarmSettingsOpenCount).toBe(1);
});

it('links to the system settings when notification permission is denied', async () => {
  const pushGateway = createPushGateway({ permissionStatus: 'denied' });
  const { services } = await renderSettings({ pushGateway });

  fireEvent.press(screen.getByText('Turn on notifications'));

  expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
});
