import { API_URL } from './support/addresses';
import { signInToConsole } from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';

const IMAGE_NAME = 'Club colours.jpg';
const TABLE_NAME = 'Training times.csv';

async function openFile(page, demo, name) {
  await demo.openApp('alex', '/files');
  await getVisibleText(page, name).click();
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
}

/** Opens the console's form for the file that `page` shows, in a second tab. */
async function openFileForm(page, demo) {
  const consolePage = await page.context().newPage();
  const path = `/admin/files/fileitem/${page.url().split('/').pop()}/change/`;
  await signInToConsole(consolePage, demo.emails.lena, path);
  return consolePage;
}

test('an opened image opens after a restart without the server', async ({ page, demo }) => {
  await openFile(page, demo, IMAGE_NAME);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto('/settings/offline-files');
  await getVisibleText(page, IMAGE_NAME).click();

  await expect(page.getByAltText(IMAGE_NAME)).toHaveJSProperty('naturalWidth', 1200);
});

test('a file that an administrator replaces is fetched again', async ({ page, demo }) => {
  await openFile(page, demo, TABLE_NAME);
  const consolePage = await openFileForm(page, demo);
  await page.goto('/settings/offline-files');
  const replacement = { name: 'times.csv', mimeType: 'text/csv', buffer: Buffer.alloc(5 * 1024) };

  await consolePage.locator('[name=content]').setInputFiles(replacement);
  await consolePage.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getVisibleText(page, '5 KB of 200 MB used')).toBeVisible();
});

test('a file that is limited to another group leaves the phone', async ({ page, demo }) => {
  await openFile(page, demo, TABLE_NAME);
  const consolePage = await openFileForm(page, demo);
  await page.goto('/settings/offline-files');
  await getVisibleText(page, TABLE_NAME).waitFor();

  await consolePage.getByRole('checkbox', { name: 'Coaches' }).check();
  await consolePage.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getVisibleText(page, 'No offline files')).toBeVisible();
});

test('the breadcrumb returns to an ancestor without adding history', async ({ page, demo }) => {
  await demo.openApp('alex', '/files');
  await getVisibleText(page, 'Racing').click();
  await getVisibleText(page, 'Spring regatta').click();

  await page.getByRole('link', { name: 'Racing' }).click();
  await getVisibleText(page, 'Trailer loading plan.pdf').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getVisibleText(page, IMAGE_NAME)).toBeVisible();
});
