import { API_URL } from '../support/addresses';
import { getVisibleText, setConnected, test } from '../support/fixtures';
import { captureScreen, failWithServerError, transformResponse } from '../support/screenshots';

const LONG_TITLE =
  'Annual general meeting of the regional rowing council and its working committees';

async function captureSearch(page, name, text, readyLocator) {
  await page.getByRole('searchbox').fill(text);
  await readyLocator.first().waitFor();
  await captureScreen(page, name);
}

function routeSearch(page, handleRoute) {
  return page.route(`${API_URL}/search?*`, handleRoute);
}

test.beforeEach(({ demo }) => demo.openApp('alex', '/search'));

test('search results', async ({ page }) => {
  await captureSearch(page, 'search-start', '', getVisibleText(page, 'What are you looking for?'));
  await captureSearch(page, 'search-empty', 'zebra', page.getByText('Nothing found'));
  await page.keyboard.press('Enter');
  await captureSearch(page, 'search', 'safety', getVisibleText(page, 'Knowledge base'));
  await page.keyboard.press('Enter');
  await setConnected(page, false);
  await captureScreen(page, 'search-offline');
  await captureSearch(page, 'search-recent', '', getVisibleText(page, 'Recent searches'));
});

test('search with a question', async ({ page }) => {
  const result = getVisibleText(page, 'Claim expenses');
  await captureSearch(page, 'search-question', 'how do I claim expenses', result);
});

test('search loading, error and long title', async ({ page }) => {
  await routeSearch(page, () => {});
  await captureSearch(page, 'search-loading', 'boat', page.getByRole('progressbar'));
  await routeSearch(page, failWithServerError);
  await captureSearch(page, 'search-error', 'river', getVisibleText(page, 'Retry'));
  const titleSegments = [{ text: LONG_TITLE, isMatch: false }];
  await routeSearch(
    page,
    transformResponse(({ results: [first, second] }) => ({
      results: [{ ...first, titleSegments }, second],
      truncatedTypes: [first.type],
    })),
  );
  await captureSearch(page, 'search-long', 's', getVisibleText(page, LONG_TITLE));
});
