import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as formatting from './formatting';
import { buildTaskEntry } from './taskChanges';
import { buildAccount } from '../../../dev/fixtures/account';
import { buildAgenda, buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { generateId } from '../../../dev/fixtures/ids';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { buildTask } from '../../../dev/fixtures/tasks';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { emitFrames } from '../../../dev/testing/notifications';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

// Jest has no layout. Without these sizes, the list would mount every row instead of a screenful.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

const task = buildTask();
const UNAVAILABLE_REPLY = buildErrorReply(503, 'service_unavailable');
const UNAVAILABLE_TEXT = /short break/;

function createPendingReply() {
  return new Promise(() => {});
}

function buildTaskAgenda(tasks) {
  return buildAgenda(tasks.map(buildTaskEntry));
}

/** `localTime` has no offset, so it is in the phone's zone. */
function buildTaskDueAt(localTime) {
  return buildTask({ dueAt: new Date(localTime).toISOString() });
}

async function renderTasks({ tasks = [task], now = '2023-01-10T12:00', replies, ...options } = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const app = renderApp({
    url: '/tasks',
    replies: { 'GET /agenda': buildTaskAgenda(tasks), ...replies },
    ...options,
  });
  await screen.findByText('Next 60 days', { includeHiddenElements: true });
  await advanceTime(500);
  return app;
}

function getCheckbox(name = task.title) {
  return screen.getByRole('checkbox', { name });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(500);
}

async function enterNewTask(title) {
  await pressButton('New task');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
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

describe('adding', () => {
  it('sends Tomorrow as a day without a time', async () => {
    const { backend } = await renderTasks({ replies: { 'POST /tasks': task } });
    await enterNewTask(' Wash the boat ');
    fireEvent.press(screen.getByRole('radio', { name: 'Tomorrow' }));

    await pressButton('Add task');

    const [{ body }] = backend.listRequests('POST /tasks');
    expect(body).toMatchObject({ title: 'Wash the boat', dueOn: '2023-01-11', dueAt: null });
  });

  it('sends a picked time as a timestamp on the chosen day', async () => {
    const { backend } = await renderTasks({ replies: { 'POST /tasks': task } });
    await enterNewTask('Wash the boat');
    fireEvent.press(screen.getByRole('radio', { name: 'Next week' }));
    await pressButton('Time: Any time');
    fireEvent(screen.getByTestId('DateTimePicker'), 'change', new Date('2023-01-10T17:45'));

    await pressButton('Add task');

    const [{ body }] = backend.listRequests('POST /tasks');
    expect(body).toMatchObject({ dueOn: null, dueAt: new Date('2023-01-17T17:45').toISOString() });
  });

  it('saves the reminder that was chosen for a timed task', async () => {
    const { backend } = await renderTasks({
      replies: { 'POST /tasks': task, 'GET /me/reminder-preference': { defaultOffsetMin: 60 } },
    });
    await enterNewTask('Wash the boat');
    fireEvent.press(screen.getByRole('radio', { name: 'Next week' }));
    await pressButton('Time: Any time');
    fireEvent(screen.getByTestId('DateTimePicker'), 'change', new Date('2023-01-10T17:45'));
    fireEvent.press(await screen.findByText('1 day'));

    await pressButton('Add task');

    const [{ body }] = backend.listRequests('PUT /reminders/{id}');
    expect(body).toEqual({ targetType: 'task', reminderOffsetMin: 1440 });
  });

  it('flags a blank title', async () => {
    await renderTasks();
    await enterNewTask('  ');

    await pressButton('Add task');

    expect(screen.getByText('Give your task a title.')).toBeOnTheScreen();
  });

  it('retries a failed save with the same id and title', async () => {
    const { backend } = await renderTasks({ replies: { 'POST /tasks': UNAVAILABLE_REPLY } });
    await enterNewTask('Wash the boat');
    await pressButton('Add task');

    await pressButton('Add task');

    const [firstRequest, secondRequest] = backend.listRequests('POST /tasks');
    expect(secondRequest.body).toEqual(firstRequest.body);
  });
});

describe('notes', () => {
  const notes = 'Pay at https://example.org/fees';

  async function openTask(source) {
    const notedTask = buildTask({ source, notes });
    return renderTasks({ tasks: [notedTask], url: `/tasks?taskId=${notedTask.id}` });
  }

  it.each(['self', 'assigned'])('of a task from %s open their link', async (source) => {
    const { services } = await openTask(source);

    fireEvent.press(await screen.findByRole('link'));

    expect(services.linkOpener.openedUrls).toEqual(['https://example.org/fees']);
  });

  it('of the member’s own task are saved', async () => {
    const { backend } = await openTask('self');
    fireEvent.changeText(await screen.findByLabelText('Notes'), 'Paid half');

    await pressButton('Save');

    expect(backend.listRequests('PATCH /tasks/{id}')[0].body.notes).toBe('Paid half');
  });

  it('of an assigned task cannot be edited', async () => {
    await openTask('assigned');
    await screen.findByLabelText('Title');

    expect(screen.queryByLabelText('Notes')).toBeNull();
  });
});

describe('a link to a task', () => {
  it('opens the task for editing', async () => {
    await renderTasks({ url: `/tasks?taskId=${task.id}` });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(task.title);
  });

  it('shows the saved title after edits were discarded', async () => {
    await renderTasks({ url: `/tasks?taskId=${task.id}` });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Discarded');
    act(() => router.setParams({ taskId: undefined }));
    await advanceTime(500);

    act(() => router.setParams({ taskId: task.id }));
    await advanceTime(500);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(task.title);
  });

  it('explains that a cached task is gone after the refetch', async () => {
    const { backend, services, session } = await renderTasks({ url: `/tasks?taskId=${task.id}` });
    const tenantId = session.store.getState().activeTenantId;
    backend.setReply('GET /agenda', buildTaskAgenda([]));

    await emitFrames(services, { event: 'update', tenantId, type: 'task', id: task.id });

    expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
  });

  it('explains that a deleted task is gone', async () => {
    await renderTasks({ url: `/tasks?taskId=${generateId()}` });

    expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
  });
});
