import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildAccount, buildMembership, TOKENS } from '../../../dev/fixtures/account';
import { buildPush } from '../../../dev/fixtures/notifications';
import { createPushGateway } from '../../../dev/services/pushGateway';
import { renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';

const READ_OPERATION = 'POST /notifications/{id}/read';

const [activeMembership, otherMembership] = [buildMembership(), buildMembership()];
const account = buildAccount({ memberships: [activeMembership, otherMembership] });
const push = buildPush(activeMembership);
const otherPush = buildPush(otherMembership);

async function renderAndTap(tap, options) {
  const app = await renderSettledApp({ account, ...options });
  await runAndSettle(() => app.services.pushGateway.emitTap(tap));
  return app;
}

describe('a tap that launches the app', () => {
  function launchWithTap(launchTap, options) {
    return renderSettledApp({ account, pushGateway: createPushGateway({ launchTap }), ...options });
  }

  it.each([
    ['the active tenant', push],
    ['another tenant', otherPush],
  ])('opens a target of %s with the restored token', async (_, tap) => {
    const { backend } = await launchWithTap(tap);

    expect(screen).toHavePathname(`/events/${tap.targetId}`);
    expect(backend.listRequests('GET /events/{id}')).toMatchObject([
      { headers: { Authorization: `Bearer ${TOKENS.accessToken}`, 'X-Tenant-Id': tap.tenantId } },
    ]);
  });

  it('opens Home on the next launch', async () => {
    const { services, unmount } = await launchWithTap(push);
    unmount();

    await renderSettledApp({ services });

    expect(screen).toHavePathname('/');
  });

  it('opens the target after sign-in when signed out', async () => {
    const options = { account: null, replies: { 'GET /me': account } };
    const { session } = await launchWithTap(otherPush, options);

    await runAndSettle(() => session.signIn(TOKENS));

    expect(screen).toHavePathname(`/events/${otherPush.targetId}`);
  });
});

describe('a tap on a push from another tenant', () => {
  it('marks the record read in that tenant', async () => {
    const { backend } = await renderAndTap(otherPush);

    expect(backend.listRequests(READ_OPERATION)).toMatchObject([
      {
        pathname: `/notifications/${otherPush.id}/read`,
        headers: { 'X-Tenant-Id': otherPush.tenantId },
      },
    ]);
  });

  it.each(['/settings/notifications', '/profile'])('replaces %s with its Home', async (url) => {
    const { session } = await renderAndTap(otherPush, { url });

    await runAndSettle(() => router.back());

    expect(screen).toHavePathname('/');
    expect(session.store.getState().activeTenantId).toBe(otherPush.tenantId);
  });
});

it('passes the action of a reminder to its target', async () => {
  const reminder = { ...push, id: undefined, isReminder: true, action: 'directions' };

  await renderAndTap(reminder);

  expect(screen).toHavePathnameWithParams(`/events/${push.targetId}?action=directions`);
});

it('opens a target in a tab without stacking the tabs again', async () => {
  await renderAndTap({ ...push, targetType: 'task' }, { url: '/notifications' });

  expect(screen).toHavePathname('/tasks');
  expect(router.canDismiss()).toBe(false);
});

it('renders "No longer available." for a tap that belongs to another account', async () => {
  await renderAndTap(buildPush(buildMembership({ tenant: activeMembership.tenant })));

  expect(screen).toHavePathname('/');
  expect(screen.getByText('No longer available.')).toBeOnTheScreen();
});

it.each([
  ['the active tenant', push],
  ['another tenant', otherPush],
])(
  'opens the target of an e-mail link from %s',
  async (_, { membershipId, tenantId, targetId }) => {
    const url = `/notifications?membershipId=${membershipId}&targetType=event&targetId=${targetId}`;

    const { backend } = await renderSettledApp({ account, url });

    expect(screen).toHavePathname(`/events/${targetId}`);
    expect(backend.listRequests('GET /events/{id}')).toMatchObject([
      { headers: { 'X-Tenant-Id': tenantId } },
    ]);
  },
);
