import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildTenant } from '../../../dev/fixtures/account';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderApp } from '../../../dev/testing/renderApp';

const replies = {
  'GET /me/deletion-requests': { ...buildPage([]), formerTenants: [] },
  'POST /me/deletion-requests': buildErrorReply(409, 'last_administrator'),
};

it('shares the downloaded archive', async () => {
  const { services } = renderApp({ url: '/settings/privacy' });

  fireEvent.press(await screen.findByText('Download my data'));

  await waitFor(() =>
    expect(services.fileStore.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]),
  );
});

it('renders the reason when the last administrator requests deletion', async () => {
  renderApp({ url: '/settings/delete-data', replies });
  fireEvent.press(await screen.findByText('My whole account'));

  fireEvent.press(await screen.findByText('Request deletion'));

  expect(await screen.findByText(/the only administrator/)).toBeOnTheScreen();
});

it('offers account deletion to a user without a membership', async () => {
  renderApp({ account: buildAccount({ memberships: [] }), replies });

  fireEvent.press(await screen.findByText('Delete my data'));

  expect(await screen.findByText('My whole account')).toBeOnTheScreen();
});

it('requests deletion in a former organisation', async () => {
  const tenant = buildTenant({ name: 'Choir' });
  const page = { ...buildPage([]), formerTenants: [tenant] };
  const { backend } = renderApp({
    url: '/settings/delete-data',
    replies: { ...replies, 'GET /me/deletion-requests': page },
  });
  fireEvent.press(await screen.findByText('My data in Choir'));

  fireEvent.press(await screen.findByText('Request deletion'));

  await waitFor(() =>
    expect(backend.listRequests('POST /me/deletion-requests')).toMatchObject([
      { body: { tenantId: tenant.id } },
    ]),
  );
});

it.each([
  ['/sign-in', null],
  ['/health-rationale', null],
  ['/settings/privacy', buildAccount()],
])('opens the privacy policy from %s', async (url, account) => {
  const { services } = renderApp({ url, account });
  const openUrl = jest.spyOn(services.linkOpener, 'openUrl');

  fireEvent.press(await screen.findByRole('link', { name: 'Privacy policy' }));

  expect(openUrl).toHaveBeenCalledWith(`${services.apiUrl}/privacy`);
});
