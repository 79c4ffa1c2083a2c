import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAccount } from '../../../dev/fixtures/account';
import { generateId } from '../../../dev/fixtures/ids';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildPickedFile, buildUploadReply, getUploadUrl } from '../../../dev/fixtures/uploads';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { pressButton } from '../../../dev/testing/presses';
import { renderApp } from '../../../dev/testing/renderApp';
import { typeAnswer } from '../../../dev/testing/renderForm';

const MESSAGE = 'The showers are cold.';
const APP_MAKER_CHOICE = 'App problem or idea (to the app maker)';
const SEND_LABEL = 'Send to my organisation';

function buildFeedback(overrides) {
  return {
    id: generateId(),
    tenantId: null,
    channel: 'organisation',
    message: MESSAGE,
    screenshotUrl: null,
    appVersion: '',
    createdAt: '2025-01-10T12:00:00Z',
    reply: '',
    repliedAt: null,
    isHandled: false,
    ...overrides,
  };
}

function buildFeedbackReply({ body }) {
  return buildFeedback(body);
}

async function writeFeedback(reply = buildFeedbackReply) {
  const { services, backend } = renderApp({
    url: '/feedback',
    replies: { 'POST /feedback': reply, 'POST /uploads': buildUploadReply },
  });
  await typeAnswer('Message', MESSAGE);
  const listBodies = () => backend.listRequests('POST /feedback').map(({ body }) => body);
  return { services, listBodies };
}

function reopenFeedback(url = '/feedback') {
  act(() => router.replace('/'));
  act(() => router.push(url));
  return screen.findByLabelText('Message');
}

it('sends the message and screenshot to the organisation', async () => {
  const { services, listBodies } = await writeFeedback();
  services.mediaPicker.queueFile(buildPickedFile());
  await pressButton('Add a screenshot: Screenshot');

  await pressButton(SEND_LABEL);

  expect(await screen.findByText(/administrators of Riverside Rowing Club/)).toBeOnTheScreen();
  expect(listBodies()).toMatchObject([
    { channel: 'organisation', message: MESSAGE, screenshotUrl: getUploadUrl('bow.jpg') },
  ]);
});

it('says that the organisation does not read feedback to the app maker', async () => {
  await writeFeedback();

  fireEvent.press(screen.getByText(APP_MAKER_CHOICE));

  expect(await screen.findByText(/Riverside Rowing Club sees none of it/)).toBeOnTheScreen();
});

it('flags a message of spaces', async () => {
  await writeFeedback();
  await typeAnswer('Message', '  ');

  await pressButton(SEND_LABEL);

  expect(screen.getByText('Write a message to send.')).toBeOnTheScreen();
});

it('keeps the text when the send fails', async () => {
  await writeFeedback(buildErrorReply(500, 'server_error'));

  await pressButton(SEND_LABEL);

  expect(await screen.findByText(/Your message is still here/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE);
});

describe('after a failed send', () => {
  async function failFirstSend() {
    const app = await writeFeedback(buildErrorReply(500, 'server_error'));
    await pressButton(SEND_LABEL);
    return app;
  }

  it('repeats the id for a retry', async () => {
    const { listBodies } = await failFirstSend();

    await pressButton(SEND_LABEL);

    const [firstBody, secondBody] = listBodies();
    expect(secondBody.id).toBe(firstBody.id);
  });

  it('renews the id for a correction', async () => {
    const { listBodies } = await failFirstSend();

    await typeAnswer('Message', 'The showers are freezing.');
    await pressButton(SEND_LABEL);

    const [firstBody, secondBody] = listBodies();
    expect(secondBody.id).not.toBe(firstBody.id);
  });
});

it('restores unsent text after leaving the screen', async () => {
  await writeFeedback();

  expect(await reopenFeedback()).toHaveDisplayValue(MESSAGE);
});

it('starts empty after a successful send', async () => {
  await writeFeedback();
  await pressButton(SEND_LABEL);
  await screen.findByText('Thank you');

  expect(await reopenFeedback()).toHaveDisplayValue('');
});

it('prefills ?message= without replacing other unsent text', async () => {
  await writeFeedback();

  expect(await reopenFeedback('/feedback?message=RRC-0142')).toHaveDisplayValue('RRC-0142');
  await typeAnswer('Message', 'RRC-0142 has a flat battery.');

  expect(await reopenFeedback()).toHaveDisplayValue(MESSAGE);
});

it('forgets a channel that was selected without a message', async () => {
  renderApp({ url: '/feedback' });
  fireEvent.press(await screen.findByText(APP_MAKER_CHOICE));

  await reopenFeedback();

  expect(screen.getByRole('button', { name: SEND_LABEL })).toBeOnTheScreen();
});

describe('?channel=organisation, with unsent text for the app maker', () => {
  beforeEach(async () => {
    await writeFeedback();
    fireEvent.press(screen.getByText(APP_MAKER_CHOICE));
    await reopenFeedback('/feedback?channel=organisation');
  });

  it('addresses the organisation', () => {
    expect(screen.getByRole('button', { name: SEND_LABEL })).toBeOnTheScreen();
  });

  it('starts empty', () => {
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

it('flags a message that is only the prefilled text', async () => {
  renderApp({ url: '/feedback?message=RRC-0142' });

  await pressButton(SEND_LABEL);

  expect(screen.getByText('Add a few words about what’s wrong.')).toBeOnTheScreen();
});

it('shows the answer of the organisation', async () => {
  const feedback = buildFeedback({ reply: 'Fixed.', repliedAt: '2025-01-11T12:00:00Z' });
  renderApp({
    url: '/feedback',
    replies: { 'GET /feedback': buildPage([feedback]), 'GET /feedback/{id}': feedback },
  });
  fireEvent.press(await screen.findByText('Your messages'));

  fireEvent.press(await screen.findByText(MESSAGE));

  expect(await screen.findByText('“Fixed.”')).toBeOnTheScreen();
});

describe('when the draft cannot be stored', () => {
  let setItem;

  beforeEach(async () => {
    const { services } = await writeFeedback();
    setItem = jest.spyOn(services.cacheStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await typeAnswer('Message', 'The showers are freezing.');
  });

  it('warns the member', () => {
    expect(screen.getByText(/couldn’t save this draft/)).toBeOnTheScreen();
  });

  it('removes the warning after a successful write', async () => {
    setItem.mockRestore();

    await typeAnswer('Message', 'The showers are warm again.');

    expect(screen.queryByText(/couldn’t save this draft/)).toBeNull();
  });

  it('sends the message', async () => {
    await pressButton(SEND_LABEL);

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
  });
});

it('does not overwrite drafts in a format that it cannot read', async () => {
  const account = buildAccount();
  const services = createTestServices({ account, crashReporter: { recordError() {} } });
  const storageKey = `membership.${account.memberships[0].id}.feedbackDrafts`;
  services.cacheStorage.entries[storageKey] = '{"version": 99}';
  renderApp({ url: '/feedback', services });

  await typeAnswer('Message', MESSAGE);

  expect(services.cacheStorage.entries[storageKey]).toBe('{"version": 99}');
});
