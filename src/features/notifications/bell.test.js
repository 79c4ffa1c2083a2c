import { screen } from 'expo-router/testing-library';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildNotification, buildNotificationPage } from '../../../dev/fixtures/notifications';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';
import { pressButton, pressControl } from '../../../dev/testing/presses';

const READ_OPERATION = 'POST /notifications/{id}/read';
const READ_ALL_OPERATION = 'POST /notifications/read-all';

const notification = buildNotification();

function renderBell(notifications, replies) {
  const page = buildNotificationPage(notifications);
  return renderSettledApp({
    url: '/notifications',
    account: buildAccount({ memberships: [buildMembership({ unreadCount: page.unreadCount })] }),
    replies: { 'GET /notifications': page, [READ_OPERATION]: null, ...replies },
  });
}

it('groups entries under Today and Earlier', async () => {
  await renderBell([
    buildNotification({ title: 'Newer', sentAt: '2100-01-01T12:00:00Z' }),
    buildNotification({ title: 'Older', sentAt: '2020-01-01T12:00:00Z' }),
  ]);

  const texts = screen.getAllByText(/^(Today|Earlier|Newer|Older)$/);

  expect(texts.map(({ props }) => props.children)).toEqual(['Today', 'Newer', 'Earlier', 'Older']);
});

it('labels only unread entries as unread', async () => {
  await renderBell([notification, buildNotification({ read: true })]);

  expect(screen.getAllByLabelText(/^Unread ·/)).toHaveLength(1);
});

it('marks a tapped entry read', async () => {
  const { backend } = await renderBell([notification]);

  await pressButton(/You’re in/);

  expect(backend.listRequests(READ_OPERATION)[0].pathname).toContain(notification.id);
});

it('opens the target of a tapped entry', async () => {
  await renderBell([notification]);

  await pressButton(/You’re in/);

  expect(screen).toHavePathname(`/events/${notification.targetId}`);
});

it('opens the target when isConnected is false', async () => {
  const { services } = await renderBell([notification]);
  await runAndSettle(() => services.networkMonitor.setConnected(false));

  await pressButton(/You’re in/);

  expect(screen).toHavePathname(`/events/${notification.targetId}`);
});

it('marks an entry that was tapped offline read after reconnecting', async () => {
  const { backend, services } = await renderBell([notification]);
  await runAndSettle(() => services.networkMonitor.setConnected(false));
  await pressButton(/You’re in/);

  await runAndSettle(() => services.networkMonitor.setConnected(true));

  expect(backend.listRequests(READ_OPERATION)).toHaveLength(1);
});

it('stays on the list for a withdrawn entry', async () => {
  await renderBell([buildNotification({ title: 'No longer available.', isWithdrawn: true })]);

  await pressButton(/No longer available/);

  expect(screen).toHavePathname('/notifications');
});

it('renders "No longer available." for a deleted target', async () => {
  await renderBell([notification], { 'GET /events/{id}': buildErrorReply(404, 'not_found') });

  await pressButton(/You’re in/);

  expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
});

it('skips an entry of an unknown kind', async () => {
  await renderBell([notification, buildNotification({ kind: 'poll_opened' })]);

  expect(screen.getAllByText(notification.title)).toHaveLength(1);
});

it('stays on the list for an unknown targetType', async () => {
  await renderBell([buildNotification({ targetType: 'poll' })]);

  await pressButton(/You’re in/);

  expect(screen.getByText('No longer available.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/notifications');
});

it('refreshes the badge when the list reports a different unreadCount', async () => {
  const membership = buildMembership();
  const account = buildAccount({ memberships: [membership] });
  let unreadCount = 0;
  const { services, session } = await renderSettledApp({
    url: '/notifications',
    account,
    replies: {
      'GET /me': () => ({ ...account, memberships: [{ ...membership, unreadCount }] }),
      'GET /notifications': () => buildNotificationPage([], { unreadCount }),
    },
  });
  const refreshControl = screen.UNSAFE_getAllByProps({ refreshing: false }).at(-1);
  unreadCount = 2;

  await runAndSettle(refreshControl.props.onRefresh);

  expect(session.listMemberships()[0].unreadCount).toBe(2);
  expect(services.pushGateway.state.badgeCount).toBe(2);
});

describe('the Unread filter', () => {
  const readNotification = buildNotification({ title: 'Older', read: true });

  function selectUnread() {
    return pressControl('radio', 'Unread');
  }

  it('omits read entries with no request when every unread one is loaded', async () => {
    const { backend } = await renderBell([notification, readNotification]);

    await selectUnread();

    expect(screen.queryByText('Older')).toBeNull();
    expect(backend.listRequests('GET /notifications')).toHaveLength(1);
  });

  it('fetches unread entries that are not on the loaded pages', async () => {
    const firstPage = buildNotificationPage([readNotification], { unreadCount: 1 });
    const { backend } = await renderBell([notification], { 'GET /notifications': firstPage });
    backend.setReply('GET /notifications', buildNotificationPage([notification]));

    await selectUnread();

    expect(screen.getByText(notification.title)).toBeOnTheScreen();
  });
});

describe('Mark all read', () => {
  it('shows every entry as read before the server answers', async () => {
    await renderBell([notification], { [READ_ALL_OPERATION]: () => new Promise(() => {}) });

    await pressButton('Mark all read');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Unread ·/)).toBeNull();
  });

  it('sends the sentAt of the newest listed entry', async () => {
    const { backend } = await renderBell([notification], { [READ_ALL_OPERATION]: null });

    await pressButton('Mark all read');

    expect(backend.listRequests(READ_ALL_OPERATION)[0].body).toEqual({
      sentUntil: notification.sentAt,
    });
  });

  it('rolls back and explains when the server fails', async () => {
    const failure = buildErrorReply(503, 'service_unavailable');
    const { backend } = await renderBell([notification], { [READ_ALL_OPERATION]: failure });
    backend.setReply('GET /notifications', failure);

    await pressButton('Mark all read');

    expect(screen.getByText('1 unread')).toBeOnTheScreen();
    expect(screen.getByText(/having a short break/)).toBeOnTheScreen();
  });
});
