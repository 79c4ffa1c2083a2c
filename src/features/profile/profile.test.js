import { fireEvent, screen } from '@testing-library/react-native';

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
