import { API_URL } from './support/addresses';
import { signInToConsole } from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';

const NEW_TITLE = 'Boathouse hours';

test.use({
  viewport: { width: 1280, height: 1000 },
  permissions: ['clipboard-read', 'clipboard-write'],
});

function getEditor(page) {
  return page.locator('.prose-editor [contenteditable=true]');
}

async function startPost(page, demo) {
  await signInToConsole(page, demo.emails.lena, '/admin/news/post/add/');
  await page.getByLabel('Title').fill(NEW_TITLE);
  await getEditor(page).click();
}

/** Saves the form and opens it again, so that the editor shows what the server stored. */
async function saveAndReload(page) {
  const pageLoad = page.waitForEvent('load');
  await page.locator('[name=_continue]').click();
  await pageLoad;
  await page.getByText('successfully').waitFor();
}

async function pasteContent(page, mimeType, content) {
  await page.evaluate(
    ([type, bytes]) => {
      const blob = new Blob([new Uint8Array(bytes)], { type });
      return navigator.clipboard.write([new window.ClipboardItem({ [type]: blob })]);
    },
    [mimeType, [...Buffer.from(content)]],
  );
  await page.keyboard.press('Control+V');
}

function createPng(page) {
  return page.screenshot({ clip: { x: 0, y: 0, width: 300, height: 200 } });
}

async function addImage(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Picture', exact: true }).click();
  await (await fileChooser).setFiles({ name: 'image.png', mimeType: 'image/png', buffer });
}

/** Types and deletes a character: an untouched editor submits the stored HTML, not its own. */
async function rewriteDocument(page) {
  await getEditor(page).press('Control+Home');
  await page.keyboard.type('x');
  await page.keyboard.press('Backspace');
}

test.describe('typing', () => {
  test.beforeEach(({ page, demo }) => startPost(page, demo));

  test('the spaces around bold words are kept', async ({ page }) => {
    for (const text of ['closed on ', 'Monday', ' and ', 'Tuesday']) {
      await page.keyboard.type(text);
      await page.getByRole('button', { name: 'bold' }).click();
    }

    await saveAndReload(page);

    expect(await getEditor(page).innerHTML()).toBe(
      '<p>closed on <strong>Monday</strong> and <strong>Tuesday</strong></p>',
    );
  });

  test('asterisks are kept', async ({ page }) => {
    await page.keyboard.type('Row 5 * 3 * 2 minutes');

    await saveAndReload(page);

    await expect(getEditor(page)).toHaveText('Row 5 * 3 * 2 minutes');
  });

  test('a table is inserted and filled in', async ({ page }) => {
    await page.getByRole('button', { name: 'Insert table' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Insert table' }).click();
    await getEditor(page).locator('td').first().click();
    await page.keyboard.type('Monday');
    await page.keyboard.press('Tab');
    await page.keyboard.type('07:00');

    await saveAndReload(page);

    await expect(getEditor(page).locator('tr:first-child td')).toHaveText(['Monday', '07:00', '']);
  });
});

test.describe('pasting', () => {
  test.beforeEach(({ page, demo }) => startPost(page, demo));

  for (const [mimeType, content] of [
    ['text/html', '<p class="MsoNormal">40<o:p></o:p></p>\r\n<p class="MsoNormal">2 boats</p>'],
    ['text/plain', '40\n2 boats'],
  ]) {
    test(`paragraphs in ${mimeType} stay separate`, async ({ page }) => {
      await pasteContent(page, mimeType, content);

      await saveAndReload(page);

      await expect(getEditor(page).locator('p')).toHaveText(['40', '2 boats']);
    });
  }

  test('a table keeps its merged cells and links', async ({ page }) => {
    const html = `<figure><table><tr><th colspan="2">Fees</th></tr>
      <tr><td rowspan="2">40</td><td><a href="https://example.org/boats">2 boats</a></td></tr>
      <tr><td>3 oars</td></tr></table></figure>`;
    await pasteContent(page, 'text/html', html);

    await saveAndReload(page);

    const selector = 'th[colspan="2"], td[rowspan="2"], td a[href="https://example.org/boats"]';
    await expect(getEditor(page).locator(selector)).toHaveText(['Fees', '40', '2 boats']);
  });

  test('a list keeps its start', async ({ page }) => {
    await pasteContent(page, 'text/html', '<ol start="4"><li>40</li><li>2 boats</li></ol>');

    await saveAndReload(page);

    await expect(getEditor(page).locator('ol[start="4"] li')).toHaveText(['40', '2 boats']);
  });

  test('an image is uploaded', async ({ page }) => {
    await pasteContent(page, 'image/png', await createPng(page));

    await expect(getEditor(page).locator('figure img')).toHaveAttribute('src', /\/images\//);
  });

  test('an image that cannot be pasted with its text is reported', async ({ page }) => {
    const source = `data:image/png;base64,${(await createPng(page)).toString('base64')}`;

    await pasteContent(page, 'text/html', `<p>The side door</p><img src="${source}">`);

    await expect(page.getByText('Pictures in the pasted text were left out.')).toBeVisible();
  });
});

test.describe('the picture button', () => {
  test.beforeEach(({ page, demo }) => startPost(page, demo));

  test('a captioned image survives a second edit and loads in the app', async ({ page, demo }) => {
    await page.keyboard.type('New times.');
    await addImage(page, await createPng(page));
    await getEditor(page).locator('figure img').click();
    await page.getByRole('button', { name: 'Add caption' }).click();
    await expect(getEditor(page)).toBeFocused();
    await page.keyboard.type('The side door');
    await saveAndReload(page);
    await rewriteDocument(page);
    await saveAndReload(page);

    await demo.openApp('alex', '/news');
    await getVisibleText(page, NEW_TITLE).click();

    const figure = page.frameLocator('iframe').locator('figure', { hasText: 'The side door' });
    await expect(figure.locator('img')).toHaveJSProperty('naturalWidth', 300);
  });

  test('an unreadable image is refused with the reason', async ({ page }) => {
    await addImage(page, Buffer.from('not an image'));

    await expect(page.getByText('That file can’t be read as a picture.')).toBeVisible();
  });

  test('the form is not saved during an upload', async ({ page }) => {
    await page.route('**/admin/news/post/images/', () => {});
    await addImage(page, await createPng(page));

    await page.locator('[name=_continue]').click();

    await expect(page.getByText('A picture is still uploading.')).toBeVisible();
  });
});

test.describe('opening and saving', () => {
  /** Removes what does not show: whitespace at block edges, default spans and inner paragraphs. */
  function normalizeHtml(html) {
    return html
      .replace(/\s+/g, ' ')
      .replace(/ ?(<\/?(?:p|h\d|ul|ol|li|table|tbody|tr|th|td|blockquote|figure)>) ?/g, '$1')
      .replace(/ (colspan|rowspan)="1"/g, '')
      .replace(/<(li|th|td|blockquote)><p>(.*?)<\/p><\/\1>/g, '<$1>$2</$1>')
      .replace(/(\/images\/\w+\.\w+)[^"]+/g, '$1');
  }

  async function readStoredHtml(page) {
    return normalizeHtml(await page.locator('[name=body_html]').textContent());
  }

  for (const [organisations, accountKey, listPath] of [
    ['club', 'lena', '/admin/news/post/'],
    ['club', 'lena', '/admin/knowledge/article/'],
    ['workplace', 'alex', '/admin/news/post/'],
    ['workplace', 'alex', '/admin/knowledge/article/'],
    ['choir', 'lena', '/admin/news/post/'],
  ]) {
    test.describe(organisations, () => {
      test.use({ organisations });

      test(`keeps every demo document in ${listPath}`, async ({ page, demo }) => {
        await signInToConsole(page, demo.emails[accountKey], listPath);
        const links = await page.locator('#result_list tbody a[href$="/change/"]').all();
        const paths = await Promise.all(links.map((link) => link.getAttribute('href')));
        expect(paths).not.toEqual([]);

        for (const path of paths) {
          await page.goto(API_URL + path);
          const expectedHtml = await readStoredHtml(page);
          await rewriteDocument(page);
          await saveAndReload(page);
          expect(await readStoredHtml(page)).toBe(expectedHtml);
        }
      });
    });
  }
});

test('Back shows the unsaved text that the browser restored', async ({ page, demo }) => {
  await startPost(page, demo);
  await page.keyboard.type('Closed on Monday');
  await page.getByRole('link', { name: 'Groups' }).click();
  await page.waitForURL('**/group/');

  await page.goBack();

  await expect(getEditor(page)).toHaveText('Closed on Monday');
});
