import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TOKENS } from '../../dev/fixtures/account';
import {
  CHOIR_ID,
  CLUB_ID,
  FEEDBACK_ID,
  FILE_ID,
  FORM_ID,
  KIOSK_TABLET,
  MEMBER_PHONE,
  OFFLINE_FILE_PATH,
  WAITING_SUBMISSION_ID,
} from '../../dev/fixtures/releasedStorage';
import { buildUploadReply, getUploadUrl } from '../../dev/fixtures/uploads';
import { createTestServices } from '../../dev/testing/createTestServices';
import { buildErrorReply } from '../../dev/testing/fakeBackend';
import { pressButton } from '../../dev/testing/presses';
import { renderApp } from '../../dev/testing/renderApp';
import { buildSubmitReply, SUBMIT_OPERATION } from '../../dev/testing/renderForm';

/** Starts the current app on what the released one stored on `device`. */
function renderUpgradedApp({ device = MEMBER_PHONE, url, isConnected = false, replies } = {}) {
  const services = createTestServices({
    account: null,
    replies: {
      // Without a fresh account, the app has only the stored one.
      'GET /me': buildErrorReply(500, 'server_error'),
      'POST /uploads': buildUploadReply,
      [SUBMIT_OPERATION]: buildSubmitReply,
      ...replies,
    },
  });
  for (const storageName of ['secureStorage', 'cacheStorage']) {
    for (const [key, value] of Object.entries(device[storageName])) {
      services[storageName].entries[key] = JSON.stringify(value);
    }
  }
  for (const { path, sizeBytes } of device.files) services.fileStore.fileSizes.set(path, sizeBytes);
  services.networkMonitor.setConnected(isConnected);
  return renderApp({ url, services });
}

async function waitForRequest(backend, operation) {
  await waitFor(() => expect(backend.listRequests(operation)).not.toEqual([]));
  return backend.listRequests(operation)[0];
}

describe('the session', () => {
  it('opens offline as the stored member', async () => {
    renderUpgradedApp({ url: '/profile' });

    expect(await screen.findByText('Hana Müller')).toBeOnTheScreen();
  });

  it('stays in the active organisation', async () => {
    const { backend } = renderUpgradedApp({ isConnected: true });

    const { headers } = await waitForRequest(backend, 'GET /home');

    expect(headers['X-Tenant-Id']).toBe(CLUB_ID);
  });

  it('sends the stored access token', async () => {
    const { backend } = renderUpgradedApp({ isConnected: true });

    const { headers } = await waitForRequest(backend, 'GET /home');

    expect(headers.Authorization).toBe('Bearer released-access');
  });

  it('renews an expired access token with the stored refresh token', async () => {
    const replies = {
      'GET /home': buildErrorReply(401, 'not_authenticated'),
      'POST /auth/refresh': TOKENS,
    };
    const { backend } = renderUpgradedApp({ isConnected: true, replies });

    const { body } = await waitForRequest(backend, 'POST /auth/refresh');

    expect(body).toEqual({ refreshToken: 'released-refresh' });
  });

  it('revokes the token of an earlier offline sign-out', async () => {
    const { backend } = renderUpgradedApp({ isConnected: true });

    const { body } = await waitForRequest(backend, 'POST /auth/sign-out');

    expect(body).toEqual({ refreshToken: 'signed-out-refresh' });
  });
});

describe('a form draft', () => {
  beforeEach(async () => {
    renderUpgradedApp({ url: `/forms/${FORM_ID}` });
    await screen.findByText('Damage report');
  });

  it.each([
    ['text', 'Boat', 'Heron'],
    ['number', 'Cost', '37.5'],
  ])('keeps its %s answer', (kind, label, expectedText) => {
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  it('keeps its date', () => {
    expect(screen.getByLabelText(/^Day: Tuesday,? 5 January/)).toBeOnTheScreen();
  });

  it('keeps its choice', () => {
    expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  });

  it.each(['bow.jpg', 'quote.pdf'])('keeps the attachment %s', (name) => {
    expect(screen.getByText(name)).toBeOnTheScreen();
  });
});

describe('a waiting submission', () => {
  let request;

  beforeEach(async () => {
    const { backend } = renderUpgradedApp({ isConnected: true });
    await screen.findByText('“Expense claim” was sent.');
    [request] = backend.listRequests(SUBMIT_OPERATION);
  });

  it('is sent under its stored id', () => {
    expect(request.body.id).toBe(WAITING_SUBMISSION_ID);
  });

  it('is sent to its own organisation', () => {
    expect(request.headers['X-Tenant-Id']).toBe(CHOIR_ID);
  });

  it('is sent with every answer, reusing the finished upload', () => {
    expect(request.body.answers).toEqual({
      amount: 12.5,
      receipt: 'http://127.0.0.1/uploads/earlier',
      invoice: getUploadUrl('invoice.pdf'),
    });
  });
});

describe('a feedback draft', () => {
  it.each([
    ['/feedback', 'Please add a widget.'],
    ['/feedback?message=RRC-0142', 'RRC-0142 is flat.'],
  ])('opens at %s with its text', async (url, expectedText) => {
    renderUpgradedApp({ url });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(expectedText);
  });

  it('is sent as it was stored', async () => {
    const { backend } = renderUpgradedApp({ url: '/feedback', isConnected: true });

    await pressButton('Send to the app maker');

    expect((await waitForRequest(backend, 'POST /feedback')).body).toMatchObject({
      id: FEEDBACK_ID,
      channel: 'app_maker',
      message: 'Please add a widget.',
      screenshotUrl: getUploadUrl('home.png'),
    });
  });
});

describe('an offline file', () => {
  it('is listed', async () => {
    renderUpgradedApp({ url: '/settings/offline-files' });

    expect(await screen.findByText('Safety plan.pdf')).toBeOnTheScreen();
  });

  it('opens from its stored path', async () => {
    renderUpgradedApp({ url: `/files/${FILE_ID}` });

    const expectedUri = `file:///documents/${OFFLINE_FILE_PATH}`;
    expect(await screen.findByTestId('PdfView')).toHaveProp('uri', expectedUri);
  });
});

it('lists the recent searches', async () => {
  renderUpgradedApp({ url: '/search' });

  expect(await screen.findAllByText(/^(regatta|Übung)$/)).toHaveLength(2);
});

describe('a kiosk', () => {
  it('stays in kiosk mode', async () => {
    renderUpgradedApp({ device: KIOSK_TABLET });

    expect(await screen.findByText('Welcome.')).toBeOnTheScreen();
  });

  it('sends the stored kiosk token', async () => {
    const { backend } = renderUpgradedApp({ device: KIOSK_TABLET, isConnected: true });
    fireEvent.press(await screen.findByText('I’m arriving'));

    fireEvent.changeText(await screen.findByLabelText('Who are you visiting?'), 'Hana');

    const { headers } = await waitForRequest(backend, 'GET /kiosk/hosts');
    expect(headers.Authorization).toBe('Bearer released-kiosk');
  });
});
