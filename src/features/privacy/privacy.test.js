import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fixtures/account';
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
