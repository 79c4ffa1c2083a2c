import { signInToConsole } from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';

const NEW_TITLE = 'Boathouse hours';
const DEMO_TITLE = 'River closed above the weir';

test.use({ viewport: { width: 1280, height: 1000 } });

async function startPost(page, demo) {
  await signInToConsole(page, demo.emails.lena, '/admin/news/post/add/');
  await page.getByLabel('Title').fill(NEW_TITLE);
  await page.locator('trix-editor').pressSequentially('New times.');
}

async function addImage(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Picture', exact: true }).click();
  await (await fileChooser).setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}

async function fillTableDialog(page, text) {
  await page.getByRole('dialog', { name: 'Table' }).getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Done' }).click();
}

async function saveAndReload(page) {
  const pageLoad = page.waitForEvent('load');
  await page.getByRole('button', { name: 'Save and continue editing' }).click();
  await pageLoad;
  await page.getByText('successfully').waitFor();
}

async function prependText(page, text) {
  await page.locator('trix-editor').press('Control+Home');
  await page.keyboard.type(text);
}

async function fetchBodyHtml({ callApi }, title) {
  const { results } = await callApi('GET', '/posts');
  const { id } = results.find((post) => post.title === title);
  return (await callApi('GET', `/posts/${id}`)).bodyHtml;
}

test('an image with a caption survives a second edit and loads in the app', async ({
  page,
  demo,
}) => {
  await startPost(page, demo);
  await addImage(page, await page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 200 } }));
  await page.locator('figure[data-trix-attachment*="/images/"] img').click();
  await page.getByPlaceholder('Add a caption…').first().fill('The side door');
  await page.getByLabel('Title').click();
  await saveAndReload(page);
  await prependText(page, 'Update: ');
  await saveAndReload(page);

  await demo.openApp('alex', '/news');
  await getVisibleText(page, NEW_TITLE).click();

  const image = page.frameLocator('iframe').getByAltText('The side door');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
});

test('editing a post keeps its headings, lists, table and links', async ({ page, demo }) => {
  // The editor changes whitespace and wraps a table in a div; neither shows.
  const normalizeHtml = (html) => html.replace(/\s|&nbsp;|<\/?div>/g, '');
  const member = await demo.signInByApi('alex');
  const originalHtml = await fetchBodyHtml(member, DEMO_TITLE);
  await signInToConsole(page, demo.emails.lena, '/admin/news/post/');
  await page.getByRole('link', { name: DEMO_TITLE }).click();
  await page.locator('trix-editor table').waitFor();

  await prependText(page, 'Update:');
  await saveAndReload(page);

  const expectedHtml = normalizeHtml(originalHtml).replace('<p>', '<p>Update:');
  expect(normalizeHtml(await fetchBodyHtml(member, DEMO_TITLE))).toBe(expectedHtml);
});

test('a table is inserted and then changed in its dialog', async ({ page, demo }) => {
  await startPost(page, demo);
  await page.getByRole('button', { name: 'Table' }).click();
  await fillTableDialog(page, 'Day | Opens\nMonday | 06:00');

  await page.locator('trix-editor table').click();
  await fillTableDialog(page, 'Day | Opens\nMonday | 07:00');
  await saveAndReload(page);

  await expect(page.locator('trix-editor td')).toHaveText(['Monday', '07:00']);
});

test('a pasted table stays a table', async ({ page, demo }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await startPost(page, demo);
  await page.evaluate(() => {
    const html = '<table><tr><td>Day</td></tr><tr><td><b>Monday</b></td></tr></table>';
    const blob = new Blob([html], { type: 'text/html' });
    return navigator.clipboard.write([new window.ClipboardItem({ 'text/html': blob })]);
  });

  await page.keyboard.press('Control+V');
  await saveAndReload(page);

  await expect(page.locator('trix-editor td')).toHaveText(['Monday']);
});

test('an unreadable image is refused with the reason', async ({ page, demo }) => {
  await startPost(page, demo);

  await addImage(page, Buffer.from('not an image'));

  await expect(page.getByText('That file can’t be read as a picture.')).toBeVisible();
});
