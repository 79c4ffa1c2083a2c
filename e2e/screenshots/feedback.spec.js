import { API_URL } from '../support/addresses';
import { signInToConsole } from '../support/console';
import { captureConsolePage } from '../support/consoleScreenshots';
import { getButton, getVisibleText, setConnected, test } from '../support/fixtures';
import { attachFile, PHOTO_PATH } from '../support/forms';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const MESSAGE = 'Issue with RRC-0142, Club radio:\nThe battery no longer holds its charge.';

test('feedback', async ({ page, demo }) => {
  await demo.openApp('alex', '/feedback');
  await getButton(page, 'Send to my organisation').click();
  await captureScreen(page, 'feedback-invalid');
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE);
  await captureScreen(page, 'feedback');
  await page.getByRole('radio', { name: 'App problem or idea' }).click();
  await setConnected(page, false);
  await captureScreen(page, 'feedback-offline');
  await setConnected(page, true);
  await attachFile(page, 'Add a screenshot', PHOTO_PATH);
  await page.route(`${API_URL}/feedback`, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await getButton(page, 'Send to the app maker').click();
  await page.getByText('Your message is still here.').waitFor();
  await captureScreen(page, 'feedback-failed');
  await getButton(page, 'Send to the app maker').click();
  await getVisibleText(page, 'Thank you').waitFor();
  await captureScreen(page, 'feedback-sent');
});

test('feedback answers', async ({ page, demo }) => {
  await demo.openApp('alex', '/feedback/sent');
  await getVisibleText(page, 'Answered').click();
  await getVisibleText(page, 'You wrote').waitFor();
  await captureScreen(page, 'feedback-answer');
  await captureWithRoute(page, 'feedback-unanswered', {
    apiPath: new URL(page.url()).pathname,
    handleRoute: transformResponse((body) => ({
      ...body,
      reply: '',
      repliedAt: null,
      isHandled: false,
    })),
    readyLocator: getVisibleText(page, 'You wrote'),
  });
  await page.goto('/feedback/sent');
  await getVisibleText(page, 'Answered').waitFor();
  await captureStates(page, 'feedback-list', {
    apiPath: '/feedback',
    empty: { text: 'Nothing sent yet' },
  });
  await signInToConsole(page, demo.emails.lena, '/admin/feedback/feedback/');
  await page.getByRole('link', { name: /The showers/ }).click();
  await page.getByLabel('Answer').waitFor();
  await captureConsolePage(page, 'feedback');
});
