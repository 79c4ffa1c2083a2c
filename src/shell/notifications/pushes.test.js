import { fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { BANNER_DURATION_MS } from '@/features/notifications/components/NotificationBanner';
import { BROADCAST_SPREAD_MS } from '@/lib/queries/updates';

import { buildAccount, buildMembership, TOKENS } from '../../../dev/fixtures/account';
import { buildPush } from '../../../dev/fixtures/notifications';
import { createPushGateway } from '../../../dev/services/pushGateway';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { mockAppState, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';
import { advanceTime } from '../../../dev/testing/renderApp';

const REGISTER_OPERATION = 'PUT /me/push-token';
const DEVICE_TOKEN = { platform: 'ios', token: 'device-1' };

const setAppState = mockAppState();

const membership = buildMembership({ unreadCount: 2 });
const push = buildPush(membership);

async function renderWithGateway(gatewayOptions, replies) {
  const pushGateway = createPushGateway({ deviceToken: DEVICE_TOKEN, ...gatewayOptions });
  const app = await renderSettledApp({
    account: buildAccount({ memberships: [membership] }),
    pushGateway,
    reloadApp: jest.fn(),
    replies: { [REGISTER_OPERATION]: null, 'DELETE /me/push-token': null, ...replies },
  });
  return { ...app, pushGateway };
}

describe('the device token', () => {
  function listSentTokens(backend) {
    return backend.listRequests(REGISTER_OPERATION).map(({ body }) => body.token);
  }

  it('is sent at launch and after a rotation', async () => {
    const { backend, pushGateway } = await renderWithGateway();

    await runAndSettle(() => pushGateway.rotateToken({ ...DEVICE_TOKEN, token: 'device-2' }));

    expect(listSentTokens(backend)).toEqual(['device-1', 'device-2']);
  });

  it('is sent again on return to the foreground after a failure', async () => {
    const failure = buildErrorReply(503, 'service_unavailable');
    const { backend } = await renderWithGateway({}, { [REGISTER_OPERATION]: failure });

    await setAppState('active');

    expect(listSentTokens(backend)).toEqual(['device-1', 'device-1']);
  });

  it('is not sent again unchanged on return to the foreground', async () => {
    const { backend } = await renderWithGateway();

    await setAppState('active');

    expect(listSentTokens(backend)).toEqual(['device-1']);
  });

  it('gets a changed language and time zone from GET /me on return to the foreground', async () => {
    const { backend, services } = await renderWithGateway();
    const { localeSource } = services;
    const settings = {
      ...localeSource.getSettings(),
      languageCodes: ['de'],
      regionCode: 'AT',
      timeZone: 'Europe/Vienna',
    };
    localeSource.getSettings = () => settings;

    await setAppState('active');

    expect(backend.listRequests('GET /me').at(-1).headers).toMatchObject({
      'Accept-Language': 'de-AT',
      'X-Time-Zone': 'Europe/Vienna',
    });
  });

  it('is not sent by a build without push configuration', async () => {
    const { backend } = await renderWithGateway({ deviceToken: null });

    expect(listSentTokens(backend)).toEqual([]);
  });

  it('is deleted when permission is denied', async () => {
    const { backend } = await renderWithGateway({ permissionStatus: 'denied' });

    expect(listSentTokens(backend)).toEqual([]);
    expect(backend.listRequests('DELETE /me/push-token')).toHaveLength(1);
  });
});

describe('a push in the foreground', () => {
  async function renderBanner() {
    const app = await renderWithGateway();
    await runAndSettle(() => app.pushGateway.emitPush(push));
    expect(screen.getByText(push.title)).toBeOnTheScreen();
    return app;
  }

  it('opens its target when the banner is tapped', async () => {
    await renderBanner();

    await runAndSettle(() => fireEvent.press(screen.getByText(push.title)));

    expect(screen).toHavePathname(`/events/${push.targetId}`);
  });

  it('shows no second banner when it also arrives by socket', async () => {
    const { services } = await renderBanner();
    fireEvent.press(screen.getByLabelText('Dismiss'));

    const frame = { event: 'notification', notification: push };
    await runAndSettle(() => services.socketConnector.emitFrame(frame));

    expect(screen.queryByText(push.title)).toBeNull();
  });

  it('hides its banner after BANNER_DURATION_MS', async () => {
    await renderBanner();

    await advanceTime(BANNER_DURATION_MS);

    expect(screen.queryByText(push.title)).toBeNull();
  });

  it('emits its target on session.updates', async () => {
    const { session, pushGateway } = await renderWithGateway();
    const listener = jest.fn();
    session.updates.subscribeToBatches(listener);

    await runAndSettle(() => pushGateway.emitPush(push));
    await advanceTime(BROADCAST_SPREAD_MS);

    const { tenantId, targetId } = push;
    const expectedUpdate = { tenantId, type: 'event', id: targetId, isPersonal: true };
    expect(listener).toHaveBeenCalledWith(expect.arrayContaining([expectedUpdate]));
  });
});

describe('A signs out offline and B signs in', () => {
  const nextAccount = buildAccount({
    memberships: [buildMembership({ tenant: membership.tenant })],
  });

  async function switchAccount() {
    const app = await renderWithGateway();
    const { services, session, backend, pushGateway } = app;
    pushGateway.state.presentedNotifications.push(push);
    await runAndSettle(() => services.networkMonitor.setConnected(false));
    await runAndSettle(session.signOut);
    backend.setReply('GET /me', nextAccount);
    await runAndSettle(() => services.networkMonitor.setConnected(true));
    await runAndSettle(() =>
      session.signIn({ accessToken: 'access-b', refreshToken: 'refresh-b' }),
    );
    return app;
  }

  it('clears the badge and the displayed notifications of A', async () => {
    const { pushGateway } = await switchAccount();

    expect(pushGateway.state).toMatchObject({ badgeCount: 0, presentedNotifications: [] });
  });

  it('shows no banner for a late push to A', async () => {
    const { pushGateway } = await switchAccount();

    await runAndSettle(() => pushGateway.emitPush(push));

    expect(screen.queryByText(push.title)).toBeNull();
  });

  it('revokes the session of A and registers the device token for B', async () => {
    const { backend } = await switchAccount();

    const [signOutRequest] = backend.listRequests('POST /auth/sign-out');
    expect(signOutRequest.body).toEqual({ refreshToken: TOKENS.refreshToken });
    expect(backend.listRequests(REGISTER_OPERATION).at(-1)).toMatchObject({
      headers: { Authorization: 'Bearer access-b' },
      body: DEVICE_TOKEN,
    });
  });
});
