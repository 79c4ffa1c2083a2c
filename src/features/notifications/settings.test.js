import { screen } from '@testing-library/react-native';

import { ARRIVAL_TIMEOUT_MS } from './useDeliveryTest';
import { buildPreference, buildPreferencePage } from '../../../dev/fixtures/notifications';
import { createPushGateway } from '../../../dev/services/pushGateway';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { mockAppState, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';
import { pressControl } from '../../../dev/testing/presses';
import { advanceTime } from '../../../dev/testing/renderApp';

const KIND_OPERATION = 'PUT /notifications/preferences';
const GROUP_OPERATION = 'PUT /notifications/preferences/group';
const QUIET_HOURS_OPERATION = 'PUT /me/quiet-hours';
const KINDS_URL = '/settings/notifications/kinds';
const PERMISSION_WARNING = 'Notifications are off on this phone';

const setAppState = mockAppState();

function renderSettings({
  url = '/settings/notifications',
  preferences = [buildPreference(), buildPreference({ kind: 'poll_opened' })],
  permissionStatus,
  replies,
} = {}) {
  return renderSettledApp({
    url,
    pushGateway: createPushGateway({ permissionStatus }),
    replies: {
      'GET /notifications/preferences': buildPreferencePage(preferences),
      [KIND_OPERATION]: null,
      [GROUP_OPERATION]: null,
      [QUIET_HOURS_OPERATION]: null,
      ...replies,
    },
  });
}

it('omits a kind that the app does not know', async () => {
  await renderSettings({ url: KINDS_URL });

  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

it('saves a disabled kind', async () => {
  const { backend } = await renderSettings({ url: KINDS_URL });

  await pressControl('switch', 'News');

  expect(screen.getByRole('switch', { name: 'News' })).not.toBeChecked();
  expect(backend.listRequests(KIND_OPERATION)[0].body).toEqual({
    kind: 'post_published',
    isEnabled: false,
  });
});

it('saves a disabled group', async () => {
  const { backend } = await renderSettings();

  await pressControl('switch', 'News and files');

  expect(screen.getByRole('switch', { name: 'News and files' })).not.toBeChecked();
  expect(backend.listRequests(GROUP_OPERATION)[0].body).toEqual({
    group: 'content',
    isEnabled: false,
  });
});

it('counts the enabled kinds of a partly disabled group', async () => {
  const disabledPreference = buildPreference({ kind: 'file_published', isEnabled: false });

  await renderSettings({ preferences: [buildPreference(), disabledPreference] });

  expect(screen.getByText('1 of 2 on')).toBeOnTheScreen();
});

it('rolls the switch back when saving fails', async () => {
  await renderSettings({
    replies: { [GROUP_OPERATION]: buildErrorReply(503, 'service_unavailable') },
  });

  await pressControl('switch', 'News and files');

  expect(screen.getByRole('switch', { name: 'News and files' })).toBeChecked();
});

it('enables the e-mail of an unsubscribed kind', async () => {
  const { backend } = await renderSettings({
    preferences: [buildPreference({ isEmailEnabled: false })],
  });

  await pressControl('button', 'Turn on e-mails: News');

  expect(backend.listRequests(KIND_OPERATION)[0].body).toEqual({
    kind: 'post_published',
    isEnabled: true,
    isEmailOnly: true,
  });
});

it('enables quiet hours with their stored times', async () => {
  const { backend } = await renderSettings();

  await pressControl('switch', /^Quiet hours/);

  expect(backend.listRequests(QUIET_HOURS_OPERATION)[0].body).toEqual({
    isEnabled: true,
    startTime: '22:00',
    endTime: '07:00',
  });
});

describe('Send a test', () => {
  const SUCCESS_TITLE = 'Alerts reach this phone';

  async function sendTest(pushStatus, emailStatus = null, permissionStatus = 'granted') {
    const replies = { 'POST /notifications/test': { pushStatus, emailStatus } };
    const app = await renderSettings({ replies, permissionStatus });
    await pressControl('button', 'Send a test');
    return app;
  }

  it('reports no success for a push that was only accepted', async () => {
    await sendTest('accepted');

    expect(screen.queryByText(SUCCESS_TITLE)).toBeNull();
  });

  it('reports success once the push arrives', async () => {
    const { services } = await sendTest('accepted');

    await runAndSettle(() => services.pushGateway.emitPush({ isTest: true }));

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('reports a push that has not arrived after ARRIVAL_TIMEOUT_MS', async () => {
    await sendTest('accepted');

    await advanceTime(ARRIVAL_TIMEOUT_MS);

    expect(screen.getByText('We haven’t seen the test arrive')).toBeOnTheScreen();
  });

  it.each([
    ['not_configured', 'accepted', 'granted', /^We sent the test by e-mail/],
    ['not_configured', 'accepted', 'granted', /isn’t set up to send alerts/],
    ['not_registered', 'accepted', 'denied', /doesn’t allow notifications/],
    ['unavailable', 'rejected', 'granted', /was refused/],
  ])(
    'explains push %s and e-mail %s with permission %s as %s',
    async (pushStatus, emailStatus, permissionStatus, expectedText) => {
      await sendTest(pushStatus, emailStatus, permissionStatus);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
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
