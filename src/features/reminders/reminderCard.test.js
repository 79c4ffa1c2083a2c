import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildBooking } from '../../../dev/fixtures/bookings';
import { buildGoingEvent } from '../../../dev/fixtures/events';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PUT_REMINDER = 'PUT /reminders/{id}';
const PERIOD = { startsAt: '2040-01-12T18:00:00Z', endsAt: '2040-01-12T19:00:00Z' };
const TARGETS = {
  event: buildGoingEvent(PERIOD),
  meeting: buildMeeting({ ...PERIOD, responseStatus: 'confirmed' }),
  booking: buildBooking(PERIOD),
};
const account = buildAccount();

async function renderDetail(targetType, { now = '2040-01-10T12:00:00Z', ...planValues } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const targetId = TARGETS[targetType].id;
  const plan = buildReminderPlan(account.memberships[0], { targetType, targetId, ...planValues });
  const app = renderApp({
    url: `/${targetType}s/${targetId}`,
    account,
    replies: {
      [`GET /${targetType}s/{id}`]: TARGETS[targetType],
      'GET /me/reminders': { results: [plan] },
      'PUT /me/scheduled-reminders': null,
      [PUT_REMINDER]: null,
    },
  });
  await screen.findByText('Remind me');
  return app;
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(500);
}

it.each(Object.keys(TARGETS))('reschedules the reminder of a %s', async (targetType) => {
  const { services } = await renderDetail(targetType);

  await pressText('15 min');

  expect(await services.reminderScheduler.listReminders()).toMatchObject([
    { remindAt: Date.parse('2040-01-12T17:45:00Z'), data: { targetType } },
  ]);
});

it('switches a reminder off without sending a reply', async () => {
  const { backend } = await renderDetail('event');

  await pressText('Remind me');

  expect(backend.listRequests(PUT_REMINDER).map(({ body }) => body)).toEqual([
    { targetType: 'event', reminderOffsetMin: null },
  ]);
});

it('shows the stored offset again when the server refuses', async () => {
  const { backend } = await renderDetail('meeting');
  backend.setReply(PUT_REMINDER, buildErrorReply(503, 'service_unavailable'));

  await pressText('1 day');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('1 hour');
});

it('enables only the offsets that have not passed', async () => {
  await renderDetail('event', { now: '2040-01-12T17:20:00Z', reminderOffsetMin: null });

  await pressText('Remind me');

  expect(screen.getByRole('radio', { disabled: false, checked: true })).toHaveTextContent('15 min');
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(2);
});
