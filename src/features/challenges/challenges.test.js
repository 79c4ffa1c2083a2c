import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import {
  buildChallenge,
  buildEntry,
  buildParticipation,
  getRelativeDayKey,
} from '../../../dev/fixtures/challenges';
import { buildPage } from '../../../dev/fixtures/pages';
import { createHealthSource } from '../../../dev/services/healthSource';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const SYNC_OPERATION = 'PUT /challenges/{id}/sync';
const SAVE_OPERATION = 'PUT /challenges/{id}/entries/{day}';

function renderChallenge({ entries = [], healthState, ...overrides } = {}) {
  const challenge = buildChallenge({
    participation: buildParticipation({ entries }),
    ...overrides,
  });
  const healthSource = createHealthSource();
  Object.assign(healthSource.state, healthState);
  const app = renderApp({
    url: `/challenges/${challenge.id}`,
    healthSource,
    replies: {
      'GET /challenges/{id}': challenge,
      'DELETE /challenges/{id}/sync': challenge,
      'DELETE /challenges/{id}/entries/{day}': challenge,
      [SYNC_OPERATION]: challenge,
      [SAVE_OPERATION]: challenge,
    },
  });
  healthSource.addSample('steps', 5200);
  return { ...app, healthSource };
}

async function pressInOrder(...texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

async function findRequestBody(backend, operation) {
  await waitFor(() => expect(backend.listRequests(operation)).toHaveLength(1));
  return backend.listRequests(operation)[0].body;
}

// Fixtures are dated relative to today, so the clock must not pass midnight during a test.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2030, 0, 12, 12) });
});

it('renders the own row when it is not among the leaders', async () => {
  renderChallenge({ participation: buildParticipation({ rank: 31 }) });

  expect(await screen.findByLabelText('31st, You, 84,210 steps')).toBeOnTheScreen();
});

it('renders different totals for ranks that are five metres apart', async () => {
  const [leader] = buildParticipation().leaders;
  const leaders = [{ ...leader, rank: 1, total: 5005, isOwn: false }];
  renderChallenge({
    metric: 'distance_m',
    total: 5000,
    participation: buildParticipation({ rank: 2, leaders }),
  });

  expect(await screen.findByLabelText(/^1st, .*, 3\.11 mi$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('2nd, You, 3.107 mi')).toBeOnTheScreen();
});

it('averages the total over the logged days', async () => {
  const entries = [
    buildEntry({ value: 3000 }),
    buildEntry({ day: getRelativeDayKey(-3), value: 6000 }),
  ];

  renderChallenge({ entries, total: 9000 });

  expect(await screen.findByText('4,500')).toBeOnTheScreen();
});

describe('sync', () => {
  it('requests and reads nothing when the sheet is declined', async () => {
    const { healthSource } = renderChallenge();

    await pressInOrder('Sync from Health Connect', 'Not now');
    await advanceTime(1000);

    expect(healthSource.calls).toEqual([]);
  });

  it('requests one permission after consent, then reads that metric', async () => {
    const { healthSource } = renderChallenge();

    await pressInOrder('Sync from Health Connect', 'Allow and sync');

    await screen.findByText('Synced 1 day.');
    expect(healthSource.calls).toEqual(['request:steps', 'read:steps']);
  });

  it('omits a day with a manual entry', async () => {
    const { backend } = renderChallenge({ entries: [buildEntry()] });

    await pressInOrder('Sync from Health Connect', 'Allow and sync');

    const body = await findRequestBody(backend, SYNC_OPERATION);
    expect(body).toMatchObject({ dailyTotals: [], replacedDays: [] });
  });

  it('replaces a manual entry on request', async () => {
    const entry = buildEntry();
    const { backend } = renderChallenge({ entries: [entry] });

    await pressInOrder('Sync from Health Connect', 'Replace it if there’s data');

    expect(await findRequestBody(backend, SYNC_OPERATION)).toMatchObject({
      dailyTotals: [{ day: entry.day, value: 5200 }],
      replacedDays: [entry.day],
    });
  });

  it('deletes no manual entry when the permission is denied', async () => {
    const healthState = { isPermissionDenied: true };
    const { backend } = renderChallenge({ entries: [buildEntry()], healthState });

    await pressInOrder('Sync from Health Connect', 'Replace it if there’s data');

    await screen.findByText('Sync off – enter manually');
    expect(backend.listRequests(SYNC_OPERATION)).toEqual([]);
  });

  it('names the limit when a synced day exceeds it', async () => {
    renderChallenge({ maxDailyValue: 5000 });

    await pressInOrder('Sync from Health Connect', 'Allow and sync');

    expect(await screen.findByText(/the limit for one day is 5,000 steps/)).toBeOnTheScreen();
  });

  it('sends no replacement that exceeds the limit', async () => {
    const { backend } = renderChallenge({ entries: [buildEntry()], maxDailyValue: 5000 });

    await pressInOrder('Sync from Health Connect', 'Replace it if there’s data');

    expect((await findRequestBody(backend, SYNC_OPERATION)).dailyTotals).toEqual([]);
  });

  it('reports a failed read', async () => {
    const { healthSource } = renderChallenge();
    jest.spyOn(healthSource, 'readDailyTotals').mockRejectedValue(new Error('IO_EXCEPTION'));

    await pressInOrder('Sync from Health Connect', 'Allow and sync');

    expect(await screen.findByText(/couldn’t read from Health Connect/)).toBeOnTheScreen();
  });

  it('links to the store when Health Connect is not installed', async () => {
    const { services } = renderChallenge({ healthState: { status: 'not_installed' } });

    await pressInOrder('Sync from Health Connect', 'Install Health Connect');

    expect(services.linkOpener.openedUrls).toEqual([expect.stringContaining('apps.healthdata')]);
  });

  it('renders no sync button on an unsupported platform', async () => {
    renderChallenge({ healthState: { status: 'unsupported' } });

    await screen.findByText('Add an entry');
    await advanceTime(100);

    expect(screen.queryByText('Sync from Health Connect')).toBeNull();
  });
});

describe('manual entry', () => {
  it('names the synced value that a new entry replaces', async () => {
    renderChallenge({ entries: [buildEntry({ source: 'health_connect', value: 1200 })] });

    await pressInOrder('Add an entry');

    expect(await screen.findByText('This replaces that day’s 1,200 steps.')).toBeOnTheScreen();
  });

  it('corrects a synced day while sync is off', async () => {
    const { backend } = renderChallenge({ entries: [buildEntry({ source: 'health_connect' })] });
    await pressInOrder('Health Connect');

    fireEvent.changeText(await screen.findByLabelText('Steps'), '9000');
    await pressInOrder('Save');

    expect((await findRequestBody(backend, SAVE_OPERATION)).value).toBe(9000);
  });

  it('keeps the exact distance when its rounded text is saved unedited', async () => {
    const entries = [buildEntry({ source: 'manual', value: 3295 })];
    const { backend } = renderChallenge({ metric: 'distance_m', entries });

    await pressInOrder('Entered manually', 'Save');

    expect((await findRequestBody(backend, SAVE_OPERATION)).value).toBe(3295);
  });

  it('starts empty after an entry is saved', async () => {
    renderChallenge();
    await pressInOrder('Add an entry');
    fireEvent.changeText(await screen.findByLabelText('Steps'), '4200');

    await pressInOrder('Save');
    await advanceTime(1000);
    await pressInOrder('Add an entry');

    expect(await screen.findByLabelText('Steps')).toHaveDisplayValue('');
  });

  it('restores a deleted entry with Undo', async () => {
    const { backend } = renderChallenge({ entries: [buildEntry({ value: 6120 })] });

    await pressInOrder('Entered manually', 'Delete entry', 'Undo');

    expect((await findRequestBody(backend, SAVE_OPERATION)).value).toBe(6120);
  });
});

it('disconnects from settings while the module is disabled', async () => {
  const membership = buildMembership({ tenant: buildTenant({ enabledModules: [] }) });
  const { services } = renderApp({
    url: '/settings/health-data',
    account: buildAccount({ memberships: [membership] }),
    replies: { 'GET /me/health-data': buildPage([]), 'DELETE /me/health-data': null },
  });

  await pressInOrder('Disconnect and delete synced data', 'Disconnect and delete');

  await screen.findByText('Disconnected. Your synced data is deleted.');
  expect(services.healthSource.calls).toEqual(['revoke']);
});

describe('after disconnecting', () => {
  const challenge = buildChallenge();
  const [challengeMembership, otherMembership] = [buildMembership(), buildMembership()];

  async function openScreen(session, { tenantId }, path) {
    await act(() => session.selectTenant(tenantId));
    act(() => router.replace(path));
    // The query cache is stored at most once a second.
    await advanceTime(2000);
  }

  it.each([
    ['the active organisation', challengeMembership],
    ['another organisation', otherMembership],
  ])('holds no challenge in the offline cache of %s', async (_, activeMembership) => {
    const { services, session } = renderApp({
      url: `/challenges/${challenge.id}`,
      account: buildAccount({ memberships: [challengeMembership, otherMembership] }),
      replies: { 'GET /challenges/{id}': challenge, 'DELETE /me/health-data': null },
    });
    const readStoredText = () => JSON.stringify(services.cacheStorage.entries);
    await screen.findByText(challenge.title);
    await openScreen(session, activeMembership, '/settings/health-data');
    expect(readStoredText()).toContain(challenge.title);

    await pressInOrder('Disconnect and delete synced data', 'Disconnect and delete');
    await advanceTime(2000);

    expect(readStoredText()).not.toContain(challenge.title);
  });
});
