import { addDays } from 'date-fns/addDays';

import { createSession } from '@/lib/session/createSession';

import { computeExpectedReminders } from './computeExpectedReminders';
import { reconcileReminders } from './reconcileReminders';
import { createReminderSync, registerReminderTasks } from './reminderSync';
import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildEvent, buildGoingEvent } from '../../../dev/fixtures/events';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';

const GET_REMINDERS = 'GET /me/reminders';
const memberships = [buildMembership(), buildMembership()];
const [club, choir] = memberships;
const clubPlan = buildReminderPlan(club);
const choirPlan = buildReminderPlan(choir, { reminderOffsetMin: 15 });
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

function syncPlans(results) {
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
  await syncPlans([clubPlan, choirPlan]);

  expect(await listPendingTimes()).toEqual([CLUB_TIME, CHOIR_TIME]);
});

it('names the organisation, absolute start and site', async () => {
  await syncPlans([{ ...clubPlan, startsAt: new Date(2040, 0, 12, 18).toISOString() }]);

  const [reminder] = await scheduler.listReminders();
  expect(reminder).toMatchObject({
    title: 'Winter erg session',
    body: expect.stringMatching(/^Riverside Rowing Club · Thu,? 12 Jan at 18:00 · Boathouse gym$/),
  });
});

it('names no time for an all-day plan', async () => {
  const [startsAt, endsAt] = [12, 13].map((day) => new Date(2040, 0, day).toISOString());

  await syncPlans([{ ...clubPlan, startsAt, endsAt }]);

  const [{ body }] = await scheduler.listReminders();
  expect(body).toMatch(/^Riverside Rowing Club · Thu,? 12 Jan · Boathouse gym$/);
});

it('targets the event in its membership', async () => {
  await syncPlans([clubPlan]);

  const [{ data }] = await scheduler.listReminders();
  expect(data).toMatchObject({
    membershipId: club.id,
    targetType: 'event',
    targetId: clubPlan.targetId,
  });
});

it('holds one reminder at 15:00 after a move to 16:00 and two reconciliations', async () => {
  await syncPlans([clubPlan]);
  const movedPlan = { ...clubPlan, startsAt: '2040-01-12T16:00:00Z' };

  await syncPlans([movedPlan]);
  await syncPlans([movedPlan]);

  expect(await listPendingTimes()).toEqual(['2040-01-12T15:00:00.000Z']);
});

it('replaces the text after a change of site', async () => {
  await syncPlans([clubPlan]);

  await syncPlans([{ ...clubPlan, siteName: 'Clubhouse' }]);

  expect(await scheduler.listReminders()).toMatchObject([
    { body: expect.stringContaining('Clubhouse') },
  ]);
});

it('holds no reminder after the event is cancelled', async () => {
  await syncPlans([clubPlan]);

  await syncPlans([]);

  expect(await listPendingTimes()).toEqual([]);
});

it.each([
  ['a switch of organisation', () => session.selectTenant(choir.tenantId)],
  ['a failed fetch', failFetches],
])('drops no reminder after %s', async (description, applyChange) => {
  await syncPlans([clubPlan, choirPlan]);

  await applyChange();
  await reminderSync.syncReminders();

  expect(await listPendingTimes()).toEqual([CLUB_TIME, CHOIR_TIME]);
});

it.each([
  ['schedules', buildGoingEvent({ startsAt: clubPlan.startsAt }), [CHOIR_TIME, CLUB_TIME]],
  ['cancels', buildEvent({ id: choirPlan.targetId }), []],
])('%s from the RSVP response when the next fetch fails', async (verb, event, expectedTimes) => {
  await syncPlans([choirPlan]);
  failFetches();

  await reminderSync.applyRsvp(choir.tenantId, event);

  expect(await listPendingTimes()).toEqual(expectedTimes);
});

it('schedules and reports the earliest 60 of 70 mixed reminders', async () => {
  const variants = [
    { targetType: 'event' },
    { targetType: 'event', dutyTitles: ['Run the bar'] },
    { targetType: 'meeting' },
    { targetType: 'booking' },
    { targetType: 'task' },
  ];
  const plans = Array.from({ length: 70 }, (_, index) =>
    buildReminderPlan(memberships[index % memberships.length], {
      ...variants[index % variants.length],
      startsAt: addDays(clubPlan.startsAt, index).toISOString(),
    }),
  );

  await syncPlans(plans.toReversed());

  const expectedIds = plans.slice(0, 60).map(({ targetId }) => targetId);
  expect((await scheduler.listReminders()).map(({ data }) => data.targetId)).toEqual(expectedIds);
  expect(listReports()[0].map(({ targetId }) => targetId)).toEqual(expectedIds);
});

it.each([{ reminderOffsetMin: null }, { isWaitlisted: true }])(
  'schedules nothing for a plan with %j',
  async (values) => {
    await syncPlans([{ ...clubPlan, ...values }]);

    expect(await listPendingTimes()).toEqual([]);
  },
);

it.each([
  [{ isOwn: false, dependantNames: ['Jonas Morgan', 'Maja Morgan'] }, 'For Jonas and Maja'],
  [{ dependantNames: ['Maja Morgan'] }, 'For you and Maja'],
  [{ dutyTitles: ['Run the bar'] }, 'Run the bar'],
])('starts the text of a plan with %j with "%s"', async (values, expectedText) => {
  await syncPlans([{ ...clubPlan, ...values }]);

  const [{ body }] = await scheduler.listReminders();
  expect(body.split(' · ')[0]).toBe(expectedText);
});

it.each([
  [{}, ['directions', 'decline']],
  [{ siteName: null }, ['decline']],
  [{ dependantNames: ['Maja Morgan'] }, []],
  [{ targetType: 'task' }, []],
])('gives a plan with %j the actions %j', async (values, actions) => {
  await syncPlans([{ ...clubPlan, ...values }]);

  expect(await scheduler.listReminders()).toMatchObject([{ actions }]);
});

it('does not schedule a fired reminder again', async () => {
  await syncPlans([clubPlan]);
  jest.setSystemTime(new Date('2040-01-12T17:10:00Z'));

  await syncPlans([clubPlan]);

  expect(scheduler.listFiredReminders()).toHaveLength(1);
});

it('keeps an overdue alarm that the system has not fired', async () => {
  const now = Date.parse('2040-01-12T17:10:00Z');
  const reminders = computeExpectedReminders([clubPlan], memberships, Date.now());
  const lateScheduler = { listReminders: async () => reminders, cancelReminder: jest.fn() };

  const expectedReminders = computeExpectedReminders([clubPlan], memberships, now);
  await reconcileReminders(lateScheduler, expectedReminders, now);

  expect(lateScheduler.cancelReminder).not.toHaveBeenCalled();
});

it('holds no reminder after sign-out', async () => {
  await syncPlans([clubPlan, choirPlan]);

  await Promise.all([reminderSync.syncReminders(), session.signOut()]);

  expect(await listPendingTimes()).toEqual([]);
});

it('reports an unchanged pending set once', async () => {
  await syncPlans([clubPlan]);
  await syncPlans([clubPlan]);

  expect(listReports()).toEqual([[{ targetId: clubPlan.targetId, remindAt: CLUB_TIME }]]);
});

it('sends no report because a reminder has fired', async () => {
  await syncPlans([clubPlan, choirPlan]);
  jest.setSystemTime(new Date('2040-01-12T17:10:00Z'));

  await syncPlans([clubPlan, choirPlan]);

  expect(listReports()).toHaveLength(1);
});

it.each([
  ['permission is denied', () => (services.pushGateway.state.permissionStatus = 'denied')],
  ['scheduling fails', () => jest.spyOn(scheduler, 'scheduleReminder').mockRejectedValue()],
])('reports no reminder when %s', async (description, applyFailure) => {
  applyFailure();

  await syncPlans([clubPlan]);

  expect(listReports()).toEqual([[]]);
});

it('schedules from the background task without a rendered app', async () => {
  services.backend.setReply(GET_REMINDERS, { results: [clubPlan] });
  await registerReminderTasks(reminderSync, services);

  await services.backgroundTasks.runTasks();

  expect(await listPendingTimes()).toEqual([CLUB_TIME]);
});
