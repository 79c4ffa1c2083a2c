import { expect, getButton, getVisibleText, test } from './support/fixtures';

const LONG_WORD = 'Ruderbootversicherungsbedingungen';

test.use({ viewport: { width: 320, height: 640 } });

async function enableLargeText(page) {
  await page.evaluate(() => window.foyerDev.simulateFontScale(2));
}

function measureBounds(locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

/** The result is negative if `lowerLocator` starts above the end of `upperLocator`. */
async function measureVerticalGap(upperLocator, lowerLocator) {
  return (await measureBounds(lowerLocator)).top - (await measureBounds(upperLocator)).bottom;
}

async function expectWithinViewportWidth(page, locator) {
  await expect
    .poll(async () => (await measureBounds(locator)).right)
    .toBeLessThanOrEqual(page.viewportSize().width);
}

test('the sign-in footer stays below an overflowing form', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue').waitFor();
  await enableLargeText(page);

  await getButton(page, 'Continue').click();
  await page.getByText(/^Enter your e-mail address/).waitFor();

  const hint = page.getByText(/No password needed/);
  expect(await measureVerticalGap(hint, page.getByText(/No tracking/))).toBeGreaterThan(0);
});

test('a long word wraps in an empty state', async ({ page, demo }) => {
  await demo.openApp('alex', '/search');
  await enableLargeText(page);

  await page.getByRole('searchbox').fill(LONG_WORD);

  await expectWithinViewportWidth(page, page.getByText(/^Nothing found/));
});

test('a long link wraps below a task’s notes', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await enableLargeText(page);
  await getButton(page, 'New task').click();

  await page.getByLabel('Notes').fill(`https://example.org/${LONG_WORD}`);

  await expectWithinViewportWidth(page, page.getByRole('link').getByText(LONG_WORD));
});

test('Share link is stacked above Turn off', async ({ page, demo }) => {
  const alex = await demo.signInByApi('alex');
  await alex.callApi('PUT', '/calendar-feed');
  await demo.openApp('alex', '/settings/calendar');

  await enableLargeText(page);

  await expect
    .poll(() =>
      measureVerticalGap(getVisibleText(page, 'Share link'), getVisibleText(page, 'Turn off')),
    )
    .toBeGreaterThan(0);
});

test('a search result shows all of its details', async ({ page, demo }) => {
  await demo.openApp('alex', '/search');
  await enableLargeText(page);

  await page.getByRole('searchbox').fill('water safety review');

  const details = page.getByText(/19:00.*Clubhouse/).locator('..');
  expect(await details.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});

test('the text of a fixed footer grows only to 140%', async ({ page, demo }) => {
  await demo.openApp('alex', '/feedback');

  await enableLargeText(page);

  await expect(getVisibleText(page, 'Send to my organisation')).toHaveCSS('font-size', '21px');
});
