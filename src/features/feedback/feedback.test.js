import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAccount } from '../../../dev/fixtures/account';
import { buildPickedFile, buildUploadReply, getUploadUrl } from '../../../dev/fixtures/uploads';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, typeAnswer } from '../../../dev/testing/renderForm';

const MESSAGE = 'The showers are cold.';
const SEND_LABEL = 'Send to my organisation';

function buildFeedbackReply({ body }) {
  return { tenantId: null, appVersion: '', createdAt: '2025-01-10T12:00:00Z', ...body };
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

  fireEvent.press(screen.getByText('App problem or idea (to the app maker)'));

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

it('repeats the id for a retry and renews it for a correction', async () => {
  const { listBodies } = await writeFeedback(buildErrorReply(500, 'server_error'));

  await pressButton(SEND_LABEL);
  await pressButton(SEND_LABEL);
  await typeAnswer('Message', 'The showers are freezing.');
  await pressButton(SEND_LABEL);

  const ids = listBodies().map(({ id }) => id);
  expect(ids.map((id) => id === ids[0])).toEqual([true, true, false]);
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

// Released phones hold this exact text. Add a case for a new format instead of changing it.
it('opens a stored draft of version 1 whole', async () => {
  const account = buildAccount();
  const services = createTestServices({ account });
  services.cacheStorage.entries[`membership.${account.memberships[0].id}.feedbackDrafts`] = `{
    "version": 1,
    "drafts": [["", {
      "id": "00000000-0000-4000-8000-0000000000f1",
      "values": {
        "channel": "app_maker",
        "message": "Please add a widget.",
        "screenshot": {"path": "a.png", "name": "home.png", "mimeType": "image/png", "sizeBytes": 9}
      }
    }]]
  }`;

  renderApp({ url: '/feedback', services });

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Please add a widget.');
  expect(screen.getByText('home.png')).toBeOnTheScreen();
  expect(screen.getByText('Send to the app maker')).toBeOnTheScreen();
});

it('sends the message when its draft cannot be stored', async () => {
  const { services } = await writeFeedback();
  jest.spyOn(services.crashReporter, 'recordError').mockImplementation();
  jest.spyOn(services.cacheStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await typeAnswer('Message', 'The showers are freezing.');

  await pressButton(SEND_LABEL);

  expect(await screen.findByText('Thank you')).toBeOnTheScreen();
});
