import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildTaskEntry } from './taskChanges';
import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import { buildAgenda, buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildResource, buildSlot, buildSlotPage } from '../../../dev/fixtures/bookings';
import { buildEventPage, buildGoingEvent } from '../../../dev/fixtures/events';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { buildReminderPlan } from '../../../dev/fixtures/reminders';
import { buildTask } from '../../../dev/fixtures/tasks';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { emitFrames } from '../../../dev/testing/notifications';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const ALL_URL = '/tasks?scope=all';
const SETTLE_MS = 2000;
const memberships = ['Rowing club', 'Studio', 'Choir'].map((name) =>
  buildMembership({ tenant: buildTenant({ name }) }),
);
const [club, studio, choir] = memberships;
const event = buildGoingEvent({
  title: 'Erg session',
  startsAt: '2040-01-12T18:00:00Z',
  endsAt: '2040-01-12T19:30:00Z',
});
const meeting = buildMeeting({
  title: 'Rehearsal',
  startsAt: '2040-01-12T19:00:00Z',
  endsAt: '2040-01-12T21:00:00Z',
  responseStatus: 'confirmed',
});
const task = buildTask({ title: 'Send timesheet', dueAt: '2040-01-11T09:00:00Z' });
const AGENDAS = {
  [club.tenantId]: buildAgenda([buildAgendaEntry('event', event)]),
  [studio.tenantId]: buildAgenda([buildTaskEntry(task)]),
  [choir.tenantId]: buildAgenda([buildAgendaEntry('meeting', meeting)]),
};
const ALL_TITLES = ['Send timesheet', 'Erg session', 'Rehearsal'];

function buildAgendaReply(overrides) {
  return ({ headers }) => ({ ...AGENDAS, ...overrides })[headers['X-Tenant-Id']];
}

async function renderScreen(url, agendaOverrides) {
  jest.useFakeTimers({ now: new Date('2040-01-10T12:00:00Z') });
  const app = renderApp({
    url,
    account: buildAccount({ memberships }),
    replies: { 'GET /agenda': buildAgendaReply(agendaOverrides), 'GET /meetings/{id}': meeting },
  });
  await screen.findAllByText(/Erg session/);
  await advanceTime(SETTLE_MS);
  return app;
}

/** FlashList recycles its cells, so only its data has the order of the rows. */
function listTitles() {
  const rows = screen.UNSAFE_getByType(FlashList).props.data;
  return rows.filter(({ item }) => item).map(({ item }) => item.entry.title);
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(SETTLE_MS);
}

it('starts on the current organisation', async () => {
  await renderScreen('/tasks');

  expect(listTitles()).toEqual(['Erg session']);
});

it('merges three organisations in order, with one request each', async () => {
  const { backend } = await renderScreen('/tasks');

  await pressElement(screen.getByRole('radio', { name: 'All organisations' }));

  expect(listTitles()).toEqual(ALL_TITLES);
  expect(backend.listRequests('GET /agenda')).toHaveLength(3);
});

it('merges three organisations in order after an offline start', async () => {
  const { services, unmount } = await renderScreen('/tasks');
  unmount();
  services.networkMonitor.setConnected(false);

  renderApp({ url: ALL_URL, services });
  await screen.findByText('Rehearsal');

  expect(listTitles()).toEqual(ALL_TITLES);
});

it('names an organisation that fails, and lists the others', async () => {
  await renderScreen(ALL_URL, { [studio.tenantId]: buildErrorReply(500, 'server_error') });

  expect(screen.getByText('We couldn’t load Studio')).toBeOnTheScreen();
  expect(listTitles()).toEqual(['Erg session', 'Rehearsal']);
});

it('drops the rows of an organisation at once when the member is removed from it', async () => {
  const { session } = await renderScreen(ALL_URL);
  const { account } = session.store.getState();

  await act(() => session.setAccount({ ...account, memberships: [club, studio] }));

  expect(screen.queryByText(/Rehearsal/)).toBeNull();
});

it('follows a live update of another organisation', async () => {
  const { backend, services } = await renderScreen(ALL_URL);
  backend.setReply('GET /agenda', buildAgendaReply({ [studio.tenantId]: buildAgenda() }));

  const frame = { event: 'update', tenantId: studio.tenantId, type: 'task', id: task.id };
  await emitFrames(services, frame);

  expect(screen.queryByText(task.title)).toBeNull();
});

it('ticks a task in its own organisation, before the server answers', async () => {
  const { backend } = await renderScreen(ALL_URL);
  backend.setReply('PATCH /tasks/{id}', () => new Promise(() => {}));

  await pressElement(screen.getByRole('checkbox'));

  expect(screen.getByRole('checkbox')).toBeChecked();
  const [{ headers }] = backend.listRequests('PATCH /tasks/{id}');
  expect(headers['X-Tenant-Id']).toBe(studio.tenantId);
});

it('opens a meeting in its own organisation', async () => {
  const { session } = await renderScreen(ALL_URL);

  await pressElement(screen.getByText('Rehearsal'));

  expect(await screen.findByText('Spring regatta budget')).toBeOnTheScreen();
  expect(session.store.getState().activeTenantId).toBe(choir.tenantId);
});

it('returns from another organisation’s meeting to the list of all', async () => {
  await renderScreen(ALL_URL);
  await pressElement(screen.getByText('Rehearsal'));
  await screen.findByText('Spring regatta budget');

  act(() => router.back());

  expect(await screen.findByText('Erg session')).toBeOnTheScreen();
});

it('opens the task of another organisation for editing', async () => {
  await renderScreen(ALL_URL);

  await pressElement(screen.getByText(task.title));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(task.title);
});

describe('a clash between two organisations', () => {
  it('is marked on both rows', async () => {
    await renderScreen(ALL_URL);

    expect(screen.getByText('Overlaps with Rehearsal')).toBeOnTheScreen();
    expect(screen.getByText('Overlaps by 30 min')).toBeOnTheScreen();
  });

  it('is marked on a slot, and named once the slot is selected', async () => {
    const { backend } = await renderScreen('/tasks');
    const slot = buildSlot(0, { startsAt: '2040-01-12T20:00:00Z', endsAt: '2040-01-12T21:00:00Z' });
    backend.setReply('GET /resources/{id}/slots', buildSlotPage([slot], { date: '2040-01-12' }));
    act(() => router.navigate(`/bookings/resources/${buildResource().id}`));

    fireEvent.press(await screen.findByRole('checkbox', { name: '20:00, You’re busy' }));

    expect(screen.getByText('Overlaps with Rehearsal')).toBeOnTheScreen();
  });

  it('is marked in Events without fetching an agenda', async () => {
    const { backend } = renderApp({
      url: '/events',
      account: buildAccount({ memberships }),
      replies: {
        'GET /events': buildEventPage([event]),
        'GET /me/reminders': { results: [buildReminderPlan(choir, { title: 'Rehearsal' })] },
      },
    });

    expect(await screen.findByText('Overlaps with Rehearsal')).toBeOnTheScreen();
    expect(backend.listRequests('GET /agenda')).toEqual([]);
  });

  it('is marked on a meeting’s screen', async () => {
    await renderScreen(`/meetings/${meeting.id}`, {
      [club.tenantId]: buildAgenda(),
      [choir.tenantId]: AGENDAS[club.tenantId],
    });

    expect(screen.getByText('Overlaps with Erg session')).toBeOnTheScreen();
  });
});

describe('after a restart, a screen that shows clashes', () => {
  const [firstPlan, secondPlan] = [buildReminderPlan(choir), buildReminderPlan(choir)];

  async function listFetchedTenantIds(nextPlans) {
    const { backend, services, reminderSync, unmount } = await renderScreen('/tasks');
    backend.setReply('GET /me/reminders', { results: [firstPlan, secondPlan] });
    await act(reminderSync.syncReminders);
    await emitFrames(services, { event: 'tenant', tenantId: choir.tenantId });
    await pressElement(screen.getByRole('radio', { name: 'All organisations' }));
    unmount();
    const previousCount = backend.listRequests('GET /agenda').length;
    backend.setReply('GET /me/reminders', { results: nextPlans });

    renderApp({ url: `/meetings/${meeting.id}`, services });
    await screen.findByText('Overlaps with Erg session');
    await advanceTime(SETTLE_MS);

    const requests = backend.listRequests('GET /agenda').slice(previousCount);
    return requests.map(({ headers }) => headers['X-Tenant-Id']);
  }

  it('does not fetch an agenda whose plans are unchanged', async () => {
    expect(await listFetchedTenantIds([secondPlan, firstPlan])).not.toContain(choir.tenantId);
  });

  it('fetches an agenda with a plan that has a new end', async () => {
    const extendedPlan = { ...secondPlan, endsAt: '2040-01-12T22:00:00Z' };

    expect(await listFetchedTenantIds([firstPlan, extendedPlan])).toContain(choir.tenantId);
  });
});
