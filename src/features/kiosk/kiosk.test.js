import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STATUS_INTERVAL_MS } from './api';
import { CONFIRMATION_DURATION_MS } from './components/Confirmation';
import { generateId } from '../../../dev/fixtures/ids';
import { buildKiosk } from '../../../dev/fixtures/visits';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { pressButton } from '../../../dev/testing/presses';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const kiosk = buildKiosk();
const host = { id: generateId(), displayName: 'Alex Morgan' };
const FOREIGN_URLS = ['/events', '/sign-in?invite=ABCD-EFGH-JKMN', '/no-such-route'];

async function renderKiosk({ url, replies, ...overrides } = {}) {
  const services = createTestServices({
    account: null,
    replies: {
      'GET /kiosk/hosts': { results: [host], hasMore: false },
      'GET /kiosk/status': { tenant: kiosk.tenant },
      'POST /kiosk/departures': null,
      'POST /kiosk/arrivals': { tenant: kiosk.tenant },
      ...replies,
    },
    ...overrides,
  });
  services.secureStorage.entries.kiosk = JSON.stringify(kiosk);
  const app = renderApp({ url, services });
  await screen.findByText('Welcome.');
  return app;
}

async function renderArrivalForm(options) {
  const app = await renderKiosk(options);
  await pressButton('I’m arriving');
  return app;
}

async function submitDeparture(options) {
  const app = await renderKiosk(options);
  await pressButton('I’m leaving');
  await enterText('Your name', 'Sam Reed');
  await pressButton('Sign me out');
  return app;
}

function enterText(label, text) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

function confirmArrival() {
  fireEvent.press(screen.getByRole('button', { name: 'I’ve arrived' }));
}

async function fillForm() {
  await enterText('Your name', 'Sam Reed');
  await enterText('Who are you visiting?', 'al');
  fireEvent.press(await screen.findByText(host.displayName));
}

it('sends the arrival with the kiosk token', async () => {
  const { backend } = await renderArrivalForm();
  await fillForm();

  confirmArrival();

  await screen.findByText('We’ve let Alex Morgan know you’re here.');
  expect(backend.listRequests('POST /kiosk/arrivals')).toMatchObject([
    {
      headers: { Authorization: 'Bearer kiosk-1' },
      body: { visitorName: 'Sam Reed', hostId: host.id },
    },
  ]);
});

it('forgets the visitor after CONFIRMATION_DURATION_MS', async () => {
  await renderArrivalForm();
  await fillForm();
  confirmArrival();
  await screen.findByText('Thank you.');

  await advanceTime(CONFIRMATION_DURATION_MS);
  await pressButton('I’m arriving');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
});

it.each([
  [59_000, 'I’ve arrived'],
  [60_000, 'I’m arriving'],
])('after %i ms since the last input offers %j', async (idleMs, expectedLabel) => {
  await renderArrivalForm();
  await enterText('Your name', 'Sam Reed');
  await advanceTime(30_000);
  await enterText('Who are you visiting?', 'a');

  await advanceTime(idleMs);

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('flags a missing name and host', async () => {
  await renderArrivalForm();

  confirmArrival();

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Find your host and tap their name.')).toBeOnTheScreen();
});

it('sends no host search for one letter', async () => {
  const { backend } = await renderArrivalForm();

  await enterText('Who are you visiting?', 'a ');
  await advanceTime(1000);

  expect(backend.listRequests('GET /kiosk/hosts')).toEqual([]);
});

it('says that the host cannot be told when isConnected is false', async () => {
  const { services } = await renderArrivalForm();
  await fillForm();
  act(() => services.networkMonitor.setConnected(false));

  confirmArrival();
  await advanceTime(1000);

  expect(screen.getByText(/your host can’t be told/)).toBeOnTheScreen();
  expect(screen.queryByText('Thank you.')).toBeNull();
});

it('keeps the form and warns when the arrival request fails', async () => {
  await renderArrivalForm({
    replies: { 'POST /kiosk/arrivals': buildErrorReply(503, 'service_unavailable') },
  });
  await fillForm();

  confirmArrival();

  expect(await screen.findByText(/your host may not know/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Sam Reed');
});

it('offers sign-in after the server refuses the kiosk token', async () => {
  await renderArrivalForm({
    replies: { 'GET /kiosk/hosts': buildErrorReply(401, 'not_authenticated') },
  });
  fireEvent.changeText(screen.getByLabelText('Who are you visiting?'), 'al');

  fireEvent.press(await screen.findByText('Go to sign-in'));

  expect(await screen.findByLabelText('E-mail address or invite code')).toBeOnTheScreen();
});

it('renders the detail that tells hosts of one name apart', async () => {
  const hostList = { results: [{ ...host, detail: 'Design' }], hasMore: false };
  await renderArrivalForm({ replies: { 'GET /kiosk/hosts': hostList } });

  await enterText('Who are you visiting?', 'alex');

  expect(await screen.findByText('Design')).toBeOnTheScreen();
});

it('asks for more letters when hasMore is true', async () => {
  await renderArrivalForm({ replies: { 'GET /kiosk/hosts': { results: [host], hasMore: true } } });

  await enterText('Who are you visiting?', 'ale');

  expect(await screen.findByText(/More people match/)).toBeOnTheScreen();
});

it.each([
  [401, 'not_authenticated'],
  [403, 'module_disabled'],
])('switches off without any input after the status answers %i %s', async (status, code) => {
  const { backend } = await renderKiosk();
  backend.setReply('GET /kiosk/status', buildErrorReply(status, code));

  await advanceTime(STATUS_INTERVAL_MS);

  expect(await screen.findByText('This kiosk is switched off')).toBeOnTheScreen();
});

it('resumes when the module is enabled again', async () => {
  const replies = { 'POST /kiosk/departures': buildErrorReply(403, 'module_disabled') };
  await submitDeparture({ replies });
  await screen.findByText('This kiosk is switched off');

  await advanceTime(STATUS_INTERVAL_MS);

  expect(await screen.findByText('I’m arriving')).toBeOnTheScreen();
});

it('signs a visitor out by name alone', async () => {
  await submitDeparture();

  expect(await screen.findByText('You’re signed out.')).toBeOnTheScreen();
});

it('says that a leaving visitor is not on site', async () => {
  const replies = { 'POST /kiosk/departures': buildErrorReply(409, 'visitor_not_on_site') };

  await submitDeparture({ replies });

  expect(await screen.findByText(/Type it as you did when you arrived/)).toBeOnTheScreen();
});

it('asks a leaving visitor for the host when the name is ambiguous', async () => {
  const replies = { 'POST /kiosk/departures': buildErrorReply(409, 'visitor_ambiguous') };

  await submitDeparture({ replies });

  expect(await screen.findByLabelText('Who are you visiting?')).toBeOnTheScreen();
});

it.each(FOREIGN_URLS)('renders the kiosk when launched at %s', async (url) => {
  await renderKiosk({ url });

  expect(screen.getByRole('button', { name: 'I’m arriving' })).toBeOnTheScreen();
});

it.each(FOREIGN_URLS)('ignores navigation to %s', async (url) => {
  await renderKiosk();

  act(() => router.navigate(url));

  expect(screen.getByRole('button', { name: 'I’m arriving' })).toBeOnTheScreen();
});

it('consumes hardwareBackPress', async () => {
  const addEventListener = jest.fn(() => ({ remove() {} }));
  await renderKiosk({ backHandler: { addEventListener } });

  const listeners = Object.fromEntries(addEventListener.mock.calls);

  expect(listeners.hardwareBackPress()).toBe(true);
});

it('holds the screen wake lock only in kiosk mode', async () => {
  const { services, session } = await renderKiosk();
  expect(services.screenWakeLock.isHeld()).toBe(true);

  await act(session.kioskMode.discardKiosk);

  expect(services.screenWakeLock.isHeld()).toBe(false);
});

it('returns to the form from an abandoned exit screen', async () => {
  await renderKiosk();
  fireEvent.press(screen.getByRole('button', { name: 'Leave kiosk mode' }));
  await screen.findByLabelText('Administrator’s e-mail address');

  await advanceTime(180_000);

  expect(screen.queryByLabelText('Administrator’s e-mail address')).toBeNull();
});

it('reports a wake lock that cannot be acquired', async () => {
  const error = new Error('The activity has been destroyed.');
  const screenWakeLock = { acquireLock: () => Promise.reject(error), releaseLock: async () => {} };
  const crashReporter = { recordError: jest.fn() };

  await renderKiosk({ screenWakeLock, crashReporter });

  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});
