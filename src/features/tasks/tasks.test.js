import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as formatting from './formatting';
import { buildTaskEntry } from './taskChanges';
import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildAgenda, buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildGuardianMembership } from '../../../dev/fixtures/families';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { buildTask } from '../../../dev/fixtures/tasks';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime } from '../../../dev/testing/renderApp';
import { buildTaskAgenda, renderTasks, task } from '../../../dev/testing/renderTasks';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('../../../dev/testing/mocks/measureLayout'),
);

const UNAVAILABLE_REPLY = buildErrorReply(503, 'service_unavailable');
const UNAVAILABLE_TEXT = /short break/;

function createPendingReply() {
  return new Promise(() => {});
}

/** `localTime` has no offset, so it is in the phone's zone. */
function buildTaskDueAt(localTime) {
  return buildTask({ dueAt: new Date(localTime).toISOString() });
}

function getCheckbox(name = task.title) {
  return screen.getByRole('checkbox', { name });
}

describe('the list', () => {
  it('moves a task due Wednesday 00:30 to Today at midnight, also offline', async () => {
    const tasks = [buildTaskDueAt('2023-01-11T00:30')];
    const { services } = await renderTasks({ tasks, now: '2023-01-10T23:59' });
    act(() => services.networkMonitor.setConnected(false));
    expect(screen.getByText('This week')).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(screen.getByText('Today')).toBeOnTheScreen();
    expect(screen.queryByText('This week')).toBeNull();
  });

  it.each([
    ['en-DE', 'This week'],
    ['en-US', 'Later'],
  ])('on Friday in %s puts a task due Sunday under %s', async (languageTag, expectedHeading) => {
    const tasks = [buildTaskDueAt('2023-01-15T10:00')];

    await renderTasks({ tasks, now: '2023-01-13T12:00', languageTag });

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });

  it('reveals a task due after 60 days behind the last row', async () => {
    const distantTasks = [buildTaskEntry(buildTaskDueAt('2023-06-01T10:00'))];
    await renderTasks({ replies: { 'GET /agenda': buildAgenda([], { distantTasks }) } });
    expect(screen.queryByText(task.title)).toBeNull();

    fireEvent.press(screen.getByText('1 task further ahead'));

    expect(await screen.findByText(task.title)).toBeOnTheScreen();
  });

  it.each([
    ['member', 'You’re on the waitlist for 2 events', buildMembership()],
    ['guardian', 'Your family is on the waitlist for 2 events', buildGuardianMembership()],
  ])('shows a %s the banner "%s"', async (_, expectedText, membership) => {
    await renderTasks({
      account: buildAccount({ memberships: [membership] }),
      replies: { 'GET /agenda': buildAgenda([], { waitlistedEventCount: 2 }) },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a member of one organisation no choice of organisations', async () => {
    await renderTasks();

    expect(screen.queryByText('All organisations')).toBeNull();
  });

  it('shows the reminder time of a timed task', async () => {
    const account = buildAccount();
    const timedTask = buildTaskDueAt('2023-01-10T17:00');
    const target = { targetType: 'task', targetId: timedTask.id, startsAt: timedTask.dueAt };
    const results = [buildReminderPlan(account.memberships[0], target)];

    await renderTasks({
      account,
      tasks: [timedTask],
      replies: { 'GET /me/reminders': { results } },
    });

    expect(screen.getByText(/^17:00 · .*16:00$/)).toBeOnTheScreen();
  });

  it('opens the detail of an entry offline', async () => {
    const meeting = buildMeeting({ startsAt: '2023-01-12T19:00:00Z', responseStatus: 'confirmed' });
    const agenda = buildAgenda([buildAgendaEntry('meeting', meeting)]);
    const { services } = await renderTasks({ replies: { 'GET /agenda': agenda } });
    act(() => services.networkMonitor.setConnected(false));

    fireEvent.press(screen.getByText('Committee meeting'));

    expect(await screen.findByText('Spring regatta budget')).toBeOnTheScreen();
  });
});

describe('ticking', () => {
  it('checks the task before the server answers', async () => {
    await renderTasks({ replies: { 'PATCH /tasks/{id}': createPendingReply } });

    fireEvent.press(getCheckbox());

    await waitFor(() => expect(getCheckbox()).toBeChecked());
  });

  it('unchecks the task when the server refuses', async () => {
    await renderTasks({ replies: { 'PATCH /tasks/{id}': UNAVAILABLE_REPLY } });

    fireEvent.press(getCheckbox());

    await screen.findByText(UNAVAILABLE_TEXT);
    await waitFor(() => expect(getCheckbox()).not.toBeChecked());
  });

  it('is blocked with a message offline', async () => {
    const { services } = await renderTasks();
    act(() => services.networkMonitor.setConnected(false));

    fireEvent.press(getCheckbox());

    expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
    expect(getCheckbox()).not.toBeChecked();
  });

  it('renders only the changed row of 1,000, through the response and the refetch', async () => {
    const tasks = Array.from({ length: 1000 }, (_, index) => buildTask({ title: `Task ${index}` }));
    const doneTask = { ...tasks[2], done: true, completedAt: '2023-01-10T12:00:00Z' };
    const { backend } = await renderTasks({ tasks, replies: { 'PATCH /tasks/{id}': doneTask } });
    backend.setReply('GET /agenda', buildTaskAgenda(tasks.with(2, doneTask)));
    // TaskRow calls this once per render.
    const formatSpy = jest.spyOn(formatting, 'formatTaskTime');

    fireEvent.press(getCheckbox('Task 2'));
    await advanceTime(1000);

    const renderedTitles = new Set(formatSpy.mock.calls.map(([entry]) => entry.title));
    expect(backend.listRequests('GET /agenda')).toHaveLength(2);
    expect([...renderedTitles]).toEqual(['Task 2']);
  });
});
