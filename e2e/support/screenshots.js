import { AxeBuilder } from '@axe-core/playwright';

import { API_URL } from './addresses';
import { expect, getVisibleText, setConnected } from './fixtures';

const ANIMATION_DURATION_MS = 500;
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'nested-interactive',
];
const DEFAULT_VARIANT = {
  name: 'light',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
  isScanned: true,
};
// German has the longest words.
export const NARROW_LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'de').split(',');
// The last variant restores the defaults.
const VARIANTS = [
  ...NARROW_LANGUAGES.map((language) => ({
    ...DEFAULT_VARIANT,
    name: `narrow-${language}`,
    viewport: { width: 320, height: 640 },
    language,
    isScanned: false,
  })),
  {
    ...DEFAULT_VARIANT,
    name: 'large-text',
    fontScale: 2,
    // The height between the phone's status bar and its home bar.
    viewport: { width: 390, height: 763 },
    isScanned: false,
  },
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  DEFAULT_VARIANT,
];

async function listAccessibilityViolations(page) {
  // Legacy mode scans in the page itself; the rich-text frame runs no scripts and is skipped.
  const scan = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  const { violations } = await scan.include('#root, main').withRules(ACCESSIBILITY_RULES).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(-200)}`),
  );
}

async function waitForAnimations(page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // On a slow machine a sheet is still moving by then.
  for (const sheet of await page.getByRole('dialog').elementHandles()) {
    // A closing sheet rejects when it leaves the document.
    try {
      await sheet.waitForElementState('stable');
    } catch (error) {
      if (await sheet.evaluate((element) => element.isConnected)) throw error;
    }
  }
}

/** Writes screenshots/<fileName>.png once the screen's animations have ended. */
export async function saveScreenshot(page, fileName) {
  await waitForAnimations(page);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '#dev-panel, .__expo_fast_refresh { display: none }',
  });
}

async function applyVariant(page, variant) {
  // Before the resize, which renders memoised rows again. Public pages have no foyerDev.
  await page.evaluate(({ language, fontScale }) => {
    window.foyerDev?.overlayLanguage(language);
    window.foyerDev?.simulateFontScale(fontScale);
  }, variant);
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
}

/** Writes screenshots/<name>.<variant>.png and scans the screen for labels and contrast. */
export async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    const fileName = `${name}.${variant.name}`;
    await applyVariant(page, variant);
    await saveScreenshot(page, fileName);
    if (variant.isScanned)
      expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
  }
}

/** Keeps later toasts open until the page reloads, so that every variant shows them. */
export function disableToastTimeout(page) {
  return page.evaluate(() => window.foyerDev.disableToastTimeout());
}

async function reloadWithoutQueryCache(page) {
  const url = page.url();
  // Leave the app first, so that it cannot write its cache again.
  await page.goto('/status');
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.endsWith('.queries')) localStorage.removeItem(key);
  });
  await page.goto(url);
}

/** Reloads the current screen with `handleRoute` answering GET `apiPath`, then captures it. */
export async function captureWithRoute(page, name, { apiPath, handleRoute, readyLocator }) {
  const matchUrl = (url) => url.origin === API_URL && url.pathname === apiPath;
  await page.route(matchUrl, handleRoute);
  await reloadWithoutQueryCache(page);
  await readyLocator.first().waitFor();
  await captureScreen(page, name);
  await page.unroute(matchUrl);
}

export function failWithServerError(route) {
  return route.fulfill({ status: 503, json: { code: 'service_unavailable', detail: '' } });
}

/** Returns a route handler that passes the server's JSON through `transformBody`. */
export function transformResponse(transformBody) {
  return async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  };
}

/**
 * Captures the loaded screen as content, offline, loading and error. With `empty`, also after
 * merging `empty.body` into the response of `apiPath`, once `empty.text` shows.
 */
export async function captureStates(page, name, { apiPath, empty }) {
  await captureScreen(page, name);
  await setConnected(page, false);
  await captureScreen(page, `${name}-offline`);
  await captureWithRoute(page, `${name}-loading`, {
    apiPath,
    handleRoute: () => {},
    readyLocator: page.getByRole('progressbar', { name: 'Loading' }),
  });
  await captureWithRoute(page, `${name}-error`, {
    apiPath,
    handleRoute: failWithServerError,
    readyLocator: page.getByRole('button', { name: 'Retry' }),
  });
  if (!empty) return;
  await captureWithRoute(page, `${name}-empty`, {
    apiPath,
    handleRoute: transformResponse((body) => ({ ...body, results: [], next: null, ...empty.body })),
    readyLocator: getVisibleText(page, empty.text),
  });
}
