import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { RECONNECTION_SPREAD_MS } from '@/lib/queries/updates';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildEvent, buildEventPage } from '../../../dev/fixtures/events';
import { buildHome } from '../../../dev/fixtures/home';
import { generateId } from '../../../dev/fixtures/ids';
import {
  emitFrames,
  mockAppState,
  renderSettledApp,
  runAndSettle,
} from '../../../dev/testing/notifications';
import { advanceTime } from '../../../dev/testing/renderApp';

const setAppState = mockAppState();

const activeMembership = buildMembership({ unreadCount: 3 });
const otherMembership = buildMembership({ unreadCount: 4 });
const account = buildAccount({ memberships: [activeMembership, otherMembership] });

function buildUpdateFrame({ tenantId }, type = 'event') {
  return { event: 'update', tenantId, type, id: generateId() };
}

describe('a list on screen', () => {
  const fetchChangedPage = jest.fn();

  async function renderStaleList() {
    const { services, backend } = await renderSettledApp({
      url: '/events',
      account,
      replies: { 'GET /events': buildEventPage() },
    });
    fetchChangedPage
      .mockReset()
      .mockReturnValue(buildEventPage([buildEvent({ title: 'Changed' })]));
    backend.setReply('GET /events', fetchChangedPage);
    return services;
  }

  it('refetches once for a burst of updates', async () => {
    const services = await renderStaleList();
    const frames = Array.from({ length: 20 }, () => buildUpdateFrame(activeMembership));

    await emitFrames(services, ...frames);

    expect(screen.getByText('Changed')).toBeOnTheScreen();
    expect(fetchChangedPage).toHaveBeenCalledTimes(1);
  });

  it('does not restart a refetch that is in flight', async () => {
    const services = await renderStaleList();
    fetchChangedPage.mockReturnValue(new Promise(() => {}));

    await emitFrames(services, buildUpdateFrame(activeMembership));
    await emitFrames(services, buildUpdateFrame(activeMembership));

    expect(fetchChangedPage).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['another tenant', buildUpdateFrame(otherMembership)],
    ['an unknown type', buildUpdateFrame(activeMembership, 'poll')],
    ['an unknown event', { ...buildUpdateFrame(activeMembership), event: 'typing' }],
  ])('ignores a frame of %s', async (_, frame) => {
    const services = await renderStaleList();

    await emitFrames(services, frame);

    expect(fetchChangedPage).not.toHaveBeenCalled();
  });

  it('sends no request while another screen has the focus', async () => {
    const services = await renderStaleList();
    await runAndSettle(() => router.navigate('/profile'));

    await emitFrames(services, buildUpdateFrame(activeMembership));

    expect(fetchChangedPage).not.toHaveBeenCalled();
  });

  it('refetches on regaining the focus after an update', async () => {
    const services = await renderStaleList();
    await runAndSettle(() => router.navigate('/profile'));
    await emitFrames(services, buildUpdateFrame(activeMembership));

    await runAndSettle(() => router.navigate('/events'));

    expect(screen.getByText('Changed')).toBeOnTheScreen();
  });

  it('refetches on regaining the focus after the app was in the background', async () => {
    await renderStaleList();
    await runAndSettle(() => router.navigate('/profile'));
    await setAppState('background');
    await setAppState('active');

    await runAndSettle(() => router.navigate('/events'));

    expect(screen.getByText('Changed')).toBeOnTheScreen();
  });

  it('refetches after the socket reconnects', async () => {
    const services = await renderStaleList();
    services.socketConnector.emitClose();
    await advanceTime(1000);

    await emitFrames(services, { event: 'ready' });
    await advanceTime(RECONNECTION_SPREAD_MS);

    expect(screen.getByText('Changed')).toBeOnTheScreen();
  });
});

it('closes the socket in the background and opens one in the foreground', async () => {
  const { services } = await renderSettledApp({ account });

  await setAppState('background');
  await setAppState('active');

  expect(services.socketConnector.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

describe('three unread, two read on another device', () => {
  async function renderStaleHome() {
    const { services, backend } = await renderSettledApp({
      account,
      replies: { 'GET /home': buildHome({ unreadNotificationCount: 3 }) },
    });
    const memberships = [{ ...activeMembership, unreadCount: 1 }, otherMembership];
    backend.setReply('GET /me', { ...account, memberships });
    backend.setReply('GET /home', buildHome({ unreadNotificationCount: 1 }));
    return services;
  }

  function expectOneUnread({ pushGateway }) {
    expect(screen.getByLabelText('Notifications · 1 unread')).toBeOnTheScreen();
    expect(pushGateway.state.badgeCount).toBe(1 + otherMembership.unreadCount);
  }

  it('shows 1 on return to the foreground', async () => {
    const services = await renderStaleHome();

    await setAppState('background');
    await setAppState('active');

    expectOneUnread(services);
  });

  it('shows 1 after a bell frame', async () => {
    const services = await renderStaleHome();
    const frame = { event: 'bell', tenantId: activeMembership.tenantId };

    await emitFrames(services, frame);

    expectOneUnread(services);
  });
});

it('removes the tab of a disabled module after a tenant frame', async () => {
  const { services, backend } = await renderSettledApp({ account });
  const tenant = { ...activeMembership.tenant, enabledModules: ['tasks'] };
  backend.setReply('GET /me', { ...account, memberships: [{ ...activeMembership, tenant }] });

  await emitFrames(services, { event: 'tenant', tenantId: tenant.id });

  expect(screen.queryByRole('tab', { name: 'Events' })).toBeNull();
});
