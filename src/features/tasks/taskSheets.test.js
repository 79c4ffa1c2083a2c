import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { generateId } from '../../../dev/fixtures/ids';
import { buildTask } from '../../../dev/fixtures/tasks';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { emitFrames } from '../../../dev/testing/notifications';
import { pressButton } from '../../../dev/testing/presses';
import { advanceTime } from '../../../dev/testing/renderApp';
import { buildTaskAgenda, renderTasks, task } from '../../../dev/testing/renderTasks';

async function enterNewTask(title) {
  await pressButton('New task');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
}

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

  it('replaces the line breaks of a pasted title with spaces', async () => {
    await renderTasks();

    await enterNewTask('Wash\r\nthe\n\nboat');

    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Wash the boat');
  });

  it('flags a blank title', async () => {
    await renderTasks();
    await enterNewTask('  ');

    await pressButton('Add task');

    expect(screen.getByText('Give your task a title.')).toBeOnTheScreen();
  });

  it('retries a failed save with the same id and title', async () => {
    const failure = buildErrorReply(503, 'service_unavailable');
    const { backend } = await renderTasks({ replies: { 'POST /tasks': failure } });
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

describe('editing', () => {
  async function editTitle() {
    const app = await renderTasks({ url: `/tasks?taskId=${task.id}` });
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Wash the boat');
    return app;
  }

  async function changeTaskOnServer({ backend, services, session }, changes) {
    const tenantId = session.store.getState().activeTenantId;
    backend.setReply('GET /agenda', buildTaskAgenda([{ ...task, ...changes }]));
    await emitFrames(services, { event: 'update', tenantId, type: 'task', id: task.id });
  }

  it('sends only the edited field', async () => {
    const { backend } = await editTitle();

    await pressButton('Save');

    expect(backend.listRequests('PATCH /tasks/{id}')[0].body).toEqual({ title: 'Wash the boat' });
  });

  it('sends both due fields when the day changes', async () => {
    const { backend } = await renderTasks({ url: `/tasks?taskId=${task.id}` });
    fireEvent.press(await screen.findByRole('radio', { name: 'Next week' }));

    await pressButton('Save');

    const [{ body }] = backend.listRequests('PATCH /tasks/{id}');
    expect(body).toEqual({ dueAt: null, dueOn: '2023-01-17' });
  });

  it('merges a change from another device with what is being typed', async () => {
    await changeTaskOnServer(await editTitle(), { notes: 'Paid half' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wash the boat');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Paid half');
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
