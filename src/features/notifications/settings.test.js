import { fireEvent, screen } from '@testing-library/react-native';

import { buildPreference } from '../../../dev/fixtures/notifications';
import { buildPage } from '../../../dev/fixtures/pages';
import { createPushGateway } from '../../../dev/services/pushGateway';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { mockAppState, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';

const SET_OPERATION = 'PUT /notifications/preferences';
const PERMISSION_WARNING = 'Notifications are off on this phone';

const setAppState = mockAppState();

function renderSettings({ permissionStatus, setReply = null } = {}) {
  const preferences = [buildPreference(), buildPreference({ kind: 'poll_opened' })];
  return renderSettledApp({
    url: '/settings/notifications',
    pushGateway: createPushGateway({ permissionStatus }),
    replies: {
      'GET /notifications/preferences': buildPage(preferences),
      [SET_OPERATION]: setReply,
    },
  });
}

function pressControl(role, name) {
  return runAndSettle(() => fireEvent.press(screen.getByRole(role, { name })));
}

it('omits a kind that the app does not know', async () => {
  await renderSettings();

  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

it('saves a disabled kind', async () => {
  const { backend } = await renderSettings();

  await pressControl('switch', 'News');

  expect(screen.getByRole('switch', { name: 'News' })).not.toBeChecked();
  expect(backend.listRequests(SET_OPERATION)[0].body).toEqual({
    kind: 'post_published',
    isEnabled: false,
  });
});

it('rolls the switch back when saving fails', async () => {
  await renderSettings({ setReply: buildErrorReply(503, 'service_unavailable') });

  await pressControl('switch', 'News');

  expect(screen.getByRole('switch', { name: 'News' })).toBeChecked();
});

it('offers the system settings when permission is denied', async () => {
  const { services } = await renderSettings({ permissionStatus: 'denied' });

  await pressControl('button', 'Open phone settings');

  expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
});

it('offers the system prompt when permission is undetermined', async () => {
  await renderSettings({ permissionStatus: 'undetermined' });

  await pressControl('button', 'Turn on notifications');

  expect(screen.queryByText(PERMISSION_WARNING)).toBeNull();
});

it('reads the permission again on return to the foreground', async () => {
  const { services } = await renderSettings();
  services.pushGateway.setPermissionStatus('denied');

  await setAppState('active');

  expect(screen.getByText(PERMISSION_WARNING)).toBeOnTheScreen();
});
