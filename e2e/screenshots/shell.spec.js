import { API_URL } from '../support/addresses';
import { getButton, test } from '../support/fixtures';
import { openForm } from '../support/forms';
import {
  captureScreen,
  captureWithRoute,
  disableToastTimeout,
  failWithServerError,
  transformResponse,
} from '../support/screenshots';

function failDraftWrites(page) {
  return page.evaluate(() => {
    const { cacheStorage } = window.foyerDev.services;
    const { setItem } = cacheStorage;
    cacheStorage.setItem = (key, value) =>
      /drafts$/i.test(key) ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
  });
}

test('failed write of a form draft', async ({ page, demo }) => {
  await openForm(page, demo, 'Damage report');
  await failDraftWrites(page);
  await page.getByLabel('Which boat?').fill('Heron');
  await captureScreen(page, 'form-draft-unsaved');
});

test('failed write of a feedback draft', async ({ page, demo }) => {
  await demo.openApp('alex', '/feedback');
  await page.getByLabel('Message').waitFor();
  await failDraftWrites(page);
  await page.getByLabel('Message').fill('The showers are cold.');
  await captureScreen(page, 'feedback-draft-unsaved');
});

test('failed request in a sheet', async ({ page, demo }) => {
  await page.route(`${API_URL}/tasks`, failWithServerError);
  await demo.openApp('alex', '/tasks');
  await getButton(page, 'New task').click();
  await page.getByLabel('Title').fill('Wash the boat');
  await disableToastTimeout(page);
  await getButton(page, 'Add task').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'failure-toast');
});

test('unknown link', async ({ page, demo }) => {
  await demo.openApp('alex', '/unknown');
  await getButton(page, 'Go to Home').waitFor();
  await captureScreen(page, 'not-found');
});

test.describe('a response that makes Home throw', () => {
  test.use({ expectedError: 'Cannot read properties of null' });

  test('crash', async ({ page, demo }) => {
    await demo.openApp('alex');
    await captureWithRoute(page, 'crash', {
      apiPath: '/home',
      handleRoute: transformResponse((home) => ({ ...home, badgeCounts: null })),
      readyLocator: getButton(page, 'Restart'),
    });
  });
});
