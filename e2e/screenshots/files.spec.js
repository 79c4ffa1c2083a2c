import { getVisibleText, setConnected, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const LONG_NAME =
  'Risk_assessment_for_the_boathouse_extension_and_pontoon_works_final_version_3.pdf';

test.beforeEach(({ demo }) => demo.openApp('alex', '/files'));

async function openFile(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
}

test('file list', async ({ page }) => {
  await openFile(page, 'Safety plan');
  await page.goBack();
  await captureStates(page, 'files', {
    apiPath: '/files',
    empty: { text: 'No files here yet', body: { folders: [] } },
  });
});

test('nested folder', async ({ page }) => {
  await getVisibleText(page, 'Racing').click();
  await getVisibleText(page, 'Spring regatta').click();
  await getVisibleText(page, 'Poster.jpg').waitFor();
  await captureScreen(page, 'files-folder');
  const renameEntry = (entry) => ({ ...entry, name: LONG_NAME });
  await captureWithRoute(page, 'files-long-name', {
    apiPath: '/files',
    handleRoute: transformResponse((body) => ({
      ...body,
      path: body.path.map(renameEntry),
      results: body.results.map(renameEntry),
    })),
    readyLocator: getVisibleText(page, LONG_NAME),
  });
});

test('opened files and their settings', async ({ page }) => {
  for (const [screenName, fileName] of Object.entries({
    'file-pdf': 'Safety plan',
    'file-image': 'Club colours',
    'file-other': 'Training times',
  })) {
    await openFile(page, fileName);
    await captureScreen(page, screenName);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await page.goto('/settings/offline-files');
  await getVisibleText(page, '3 files').waitFor();
  await captureScreen(page, 'offline-files');
  await page.getByRole('button', { name: 'Clear offline files' }).click();
  await captureScreen(page, 'offline-files-confirm');
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await captureScreen(page, 'offline-files-empty');
});

test('download states', async ({ page }) => {
  await page.route('**/content', () => {});
  await page.getByRole('button', { name: 'Safety plan' }).click();
  await captureScreen(page, 'file-downloading');
  await page.goBack();
  await captureScreen(page, 'files-downloading');
  await setConnected(page, false);
  await page.getByRole('button', { name: 'Club colours' }).click();
  await captureScreen(page, 'file-offline');
});
