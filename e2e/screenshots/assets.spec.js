import { getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const LONG_NAME =
  'Waterproof handheld marine radio with charging cradle, lanyard and spare battery';

test.beforeEach(async ({ page, demo }) => {
  await demo.openApp('alex', '/my-assets');
  await getVisibleText(page, 'Club radio').waitFor();
});

test('asset list', async ({ page }) => {
  await captureStates(page, 'assets', {
    apiPath: '/assets',
    empty: { text: 'Nothing assigned to you' },
  });
  await captureWithRoute(page, 'assets-long', {
    apiPath: '/assets',
    handleRoute: transformResponse(({ results }) => ({
      results: [{ ...results[0], name: LONG_NAME }],
      next: null,
    })),
    readyLocator: getVisibleText(page, LONG_NAME),
  });
});

test('overdue asset and asset without a due date', async ({ page }) => {
  await getVisibleText(page, 'Stroke coach').click();
  await getVisibleText(page, 'Report issue').waitFor();
  await captureScreen(page, 'asset-overdue');
  await page.goBack();
  await getVisibleText(page, 'Boathouse key').click();
  await getVisibleText(page, 'Report issue').waitFor();
  await captureScreen(page, 'asset-no-due-date');
});

test('asset detail', async ({ page }) => {
  await getVisibleText(page, 'Club radio').click();
  await getVisibleText(page, 'Report issue').waitFor();
  await captureStates(page, 'asset', { apiPath: `/assets/${page.url().split('/').pop()}` });
});
