import { addDays } from 'date-fns/addDays';

import { createSession } from '@/lib/session/createSession';

import { computeExpectedReminders } from './computeExpectedReminders';
import { reconcileReminders } from './reconcileReminders';
import { createReminderSync, registerReminderTasks } from './reminderSync';
import { buildAccount, buildMembership } from '../../../../dev/fixtures/account';
import { buildEvent, buildGoingEvent, buildReminderSource } from '../../../../dev/fixtures/events';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../../dev/testing/fakeBackend';

const GET_REMINDERS = 'GET /me/reminders';
const memberships = [buildMembership(), buildMembership()];
const [club, choir] = memberships;
const clubSource = buildReminderSource(club);
const choirSource = buildReminderSource(choir, { reminderOffsetMin: 15 });
const CLUB_TIME = '2040-01-12T17:00:00.000Z';
const CHOIR_TIME = '2040-01-12T17:45:00.000Z';

let services, session, scheduler, reminderSync;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2040-01-10T12:00:00Z'), advanceTimers: true });
  services = createTestServices({
    account: buildAccount({ memberships }),
    replies: { 'PUT /me/scheduled-reminders': null },
  });
  session = createSession(services);
  scheduler = services.reminderScheduler;
  reminderSync = createReminderSync(session, services);
});

function syncSources(results) {
  services.backend.setReply(GET_REMINDERS, { results });
  return reminderSync.syncReminders();
}

function failFetches() {
  services.backend.setReply(GET_REMINDERS, buildErrorReply(503, 'service_unavailable'));
}

async function listPendingTimes() {
  return (await scheduler.listReminders()).map(({ remindAt }) => new Date(remindAt).toISOString());
}

function listReports() {
  const requests = services.backend.listRequests('PUT /me/scheduled-reminders');
  return requests.map(({ body }) => body.reminders);
}

it('schedules at startsAt minus the offset for every organisation', async () => {
  await syncSources([clubSource, choirSource]);

  expect(await listPendingTimes()).toEqual([CLUB_TIME, CHOIR_TIME]);
});

it('names the organisation, absolute start and site', async () => {
  await syncSources([{ ...clubSource, startsAt: new Date(2040, 0, 12, 18).toISOString() }]);

  const [reminder] = await scheduler.listReminders();
  expect(reminder).toMatchObject({
    title: 'Winter erg session',
    body: expect.stringMatching(/^Riverside Rowing Club · Thu,? 12 Jan at 18:00 · Boathouse gym$/),
  });
});

it('targets the event in its membership', async () => {
  await syncSources([clubSource]);

  const [{ data }] = await scheduler.listReminders();
  expect(data).toMatchObject({
    membershipId: club.id,
    targetType: 'event',
    targetId: clubSource.eventId,
  });
});

it('holds one reminder at 15:00 after a move to 16:00 and two reconciliations', async () => {
  await syncSources([clubSource]);
  const movedSource = { ...clubSource, startsAt: '2040-01-12T16:00:00Z' };

  await syncSources([movedSource]);
  await syncSources([movedSource]);

  expect(await listPendingTimes()).toEqual(['2040-01-12T15:00:00.000Z']);
});

it('replaces the text after a change of site', async () => {
  await syncSources([clubSource]);

  await syncSources([{ ...clubSource, siteName: 'Clubhouse' }]);

  expect(await scheduler.listReminders()).toMatchObject([
    { body: expect.stringContaining('Clubhouse') },
  ]);
});

it('holds no reminder after the event is cancelled', async () => {
  await syncSources([clubSource]);

  await syncSources([]);

  expect(await listPendingTimes()).toEqual([]);
});

it.each([
  ['a switch of organisation', () => session.selectTenant(choir.tenantId)],
  ['a failed fetch', failFetches],
])('drops no reminder after %s', async (description, applyChange) => {
  await syncSources([clubSource, choirSource]);

  await applyChange();
  await reminderSync.syncReminders();

  expect(await listPendingTimes()).toEqual([CLUB_TIME, CHOIR_TIME]);
});

it.each([
  ['schedules', buildGoingEvent({ startsAt: clubSource.startsAt }), [CHOIR_TIME, CLUB_TIME]],
  ['cancels', buildEvent({ id: choirSource.eventId }), []],
])('%s from the RSVP response when the next fetch fails', async (verb, event, expectedTimes) => {
  await syncSources([choirSource]);
  failFetches();

  await reminderSync.applyRsvp(choir.tenantId, event);

  expect(await listPendingTimes()).toEqual(expectedTimes);
});

it('schedules only the earliest 60', async () => {
  const sources = Array.from({ length: 70 }, (_, dayIndex) =>
    buildReminderSource(club, { startsAt: addDays(clubSource.startsAt, dayIndex).toISOString() }),
  );

  await syncSources(sources.toReversed());

  const scheduledIds = (await scheduler.listReminders()).map(({ data }) => data.targetId);
  expect(scheduledIds).toEqual(sources.slice(0, 60).map(({ eventId }) => eventId));
});

it('does not schedule a fired reminder again', async () => {
  await syncSources([clubSource]);
  jest.setSystemTime(new Date('2040-01-12T17:10:00Z'));

  await syncSources([clubSource]);

  expect(scheduler.listFiredReminders()).toHaveLength(1);
});

it('keeps an overdue alarm that the system has not fired', async () => {
  const now = Date.parse('2040-01-12T17:10:00Z');
  const reminders = computeExpectedReminders([clubSource], memberships, Date.now());
  const lateScheduler = { listReminders: async () => reminders, cancelReminder: jest.fn() };

  const expectedReminders = computeExpectedReminders([clubSource], memberships, now);
  await reconcileReminders(lateScheduler, expectedReminders, now);

  expect(lateScheduler.cancelReminder).not.toHaveBeenCalled();
});

it('holds no reminder after sign-out', async () => {
  await syncSources([clubSource, choirSource]);

  await Promise.all([reminderSync.syncReminders(), session.signOut()]);

  expect(await listPendingTimes()).toEqual([]);
});

it('reports an unchanged pending set once', async () => {
  await syncSources([clubSource]);
  await syncSources([clubSource]);

  expect(listReports()).toEqual([[{ eventId: clubSource.eventId, remindAt: CLUB_TIME }]]);
});

it.each([
  ['permission is denied', () => (services.pushGateway.state.permissionStatus = 'denied')],
  ['scheduling fails', () => jest.spyOn(scheduler, 'scheduleReminder').mockRejectedValue()],
])('reports no reminder when %s', async (description, applyFailure) => {
  applyFailure();

  await syncSources([clubSource]);

  expect(listReports()).toEqual([[]]);
});

it('schedules from the background task without a rendered app', async () => {
  services.backend.setReply(GET_REMINDERS, { results: [clubSource] });
  await registerReminderTasks(reminderSync, services);

  await services.backgroundTasks.runTasks();

  expect(await listPendingTimes()).toEqual([CLUB_TIME]);
});
