import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildDependant, buildGuardianMembership } from '../../../dev/fixtures/families';
import { buildPage } from '../../../dev/fixtures/pages';
import { renderApp } from '../../../dev/testing/renderApp';

const maja = buildDependant('Maja Morgan');

function renderAsGuardian(url, dependants = [maja]) {
  return renderApp({
    url,
    account: buildAccount({ memberships: [buildGuardianMembership({ dependants })] }),
    replies: {
      'GET /me/deletion-requests': { ...buildPage([]), formerTenants: [] },
      'PUT /dependants/{id}/deletion': null,
      'DELETE /dependants/{id}/deletion': null,
    },
  });
}

it('shares the archive of a dependant', async () => {
  const { services } = renderAsGuardian('/settings/privacy');

  fireEvent.press(await screen.findByText('Download their data'));

  await waitFor(() => expect(services.fileStore.sharedFiles).toHaveLength(1));
});

it('stores the archives of two dependants at different paths', async () => {
  const { services } = renderAsGuardian('/settings/privacy', [maja, buildDependant('Leo Morgan')]);
  const { sharedFiles } = services.fileStore;

  fireEvent.press(await screen.findByText('Maja Morgan'));
  fireEvent.press(screen.getByText('Leo Morgan'));

  await waitFor(() => expect(sharedFiles).toHaveLength(2));
  expect(sharedFiles[0].path).not.toBe(sharedFiles[1].path);
});

it('offers no download for a dependant who has a sign-in', async () => {
  renderAsGuardian('/settings/privacy', [{ ...maja, hasSignIn: true }]);
  await screen.findByText('Download my data');

  expect(screen.queryByText('Download their data')).toBeNull();
});

it('requests the deletion of a dependant', async () => {
  const { backend } = renderAsGuardian('/settings/delete-data');
  fireEvent.press(await screen.findByText('Maja Morgan’s data'));

  fireEvent.press(await screen.findByText('Request deletion'));

  await waitFor(() =>
    expect(backend.listRequests('PUT /dependants/{id}/deletion')).toHaveLength(1),
  );
});

it('cancels the pending deletion of a dependant', async () => {
  const dependant = { ...maja, deletionDueAt: '2040-01-17T12:00:00Z' };
  const { backend } = renderAsGuardian('/settings/delete-data', [dependant]);

  fireEvent.press(await screen.findByText('Cancel deletion'));

  await waitFor(() =>
    expect(backend.listRequests('DELETE /dependants/{id}/deletion')).toHaveLength(1),
  );
});
