import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '@/lib/ui/toast';

import { buildAccount, buildMembership, buildTenant } from '../../../dev/fixtures/account';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

it('lists an accepted invitation as a membership', async () => {
  const club = buildMembership();
  const choir = buildMembership({ tenant: buildTenant({ name: 'Choir' }) });
  renderApp({
    url: '/settings/organisations',
    account: buildAccount({ memberships: [club, { ...choir, status: 'invited' }] }),
    replies: { 'POST /me/memberships/{id}/accept': buildAccount({ memberships: [club, choir] }) },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Accept invitation from Choir' }));

  expect(await screen.findByRole('button', { name: 'Choir · Member' })).toBeOnTheScreen();
});

it('leaves no membership data in storage after sign-out', async () => {
  const { services } = renderApp({ url: '/profile' });
  fireEvent.press(await screen.findByText('Sign out'));

  fireEvent.press(await screen.findByLabelText('Sign out'));
  await advanceTime(2000);

  const keys = Object.keys(services.cacheStorage.entries);
  expect(keys.filter((key) => /^(membership|session)/.test(key))).toEqual([]);
});

it.each([
  ['an invitation', { status: 'invited' }, /You have a new invitation$/],
  ['unread entries', { unreadCount: 2 }, /2 unread in your other organisations$/],
])('announces %s of another organisation', async (_, overrides, name) => {
  const memberships = [buildMembership(), buildMembership(overrides)];

  renderApp({ url: '/profile', account: buildAccount({ memberships }) });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('saves a changed name', async () => {
  const account = buildAccount();
  const renameUser = ({ body }) => ({ ...account, user: { ...account.user, ...body } });
  renderApp({ url: '/profile', account, replies: { 'PUT /me': renameUser } });
  fireEvent.press(await screen.findByText('Alex Morgan'));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Alex Reed');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Alex Reed')).toBeOnTheScreen();
});

it('hides the toast of the previous organisation after a switch', async () => {
  const memberships = [
    buildMembership(),
    buildMembership({ tenant: buildTenant({ name: 'Choir' }) }),
  ];
  renderApp({ url: '/settings/organisations', account: buildAccount({ memberships }) });
  const choirRow = await screen.findByText('Choir');
  act(() => showToast('Task deleted'));
  await screen.findByText('Task deleted');

  fireEvent.press(choirRow);
  await advanceTime(100);

  expect(screen.queryByText('Task deleted')).toBeNull();
});
