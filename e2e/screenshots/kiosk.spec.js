import { API_URL } from '../support/addresses';
import { signInToConsole } from '../support/console';
import { getVisibleText, setConnected, test } from '../support/fixtures';
import { fillArrivalForm, startKiosk } from '../support/kiosk';
import { captureScreen, saveScreenshot } from '../support/screenshots';

const MIN_RESET_DELAY_MS = 8000;
const TABLET_VIEWPORTS = {
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};
const TABLET_VARIANTS = [
  { colorScheme: 'dark', language: 'de' },
  { colorScheme: 'light', language: 'en' },
];

/** Captures the screen on a tablet either way up, then on a phone. */
async function captureKiosk(page, name) {
  for (const { colorScheme, language } of TABLET_VARIANTS) {
    await page.evaluate((code) => window.foyerDev.overlayLanguage(code), language);
    await page.emulateMedia({ colorScheme });
    for (const [orientation, viewport] of Object.entries(TABLET_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}.tablet-${orientation}-${colorScheme}`);
    }
  }
  await captureScreen(page, name);
}

test.beforeEach(async ({ page, demo }) => {
  await demo.openApp('lena', '/visits');
  // A capture can take longer than the kiosk waits before it returns to its start screen.
  await page.evaluate((minDelayMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      delayMs >= minDelayMs ? undefined : setTimeout(callback, delayMs, ...parameters);
  }, MIN_RESET_DELAY_MS);
});

test('kiosk setup and form', async ({ page }) => {
  await getVisibleText(page, 'Kiosk mode').click();
  await captureScreen(page, 'kiosk-setup');
  await getVisibleText(page, 'Cancel').click();
  await startKiosk(page);
  await getVisibleText(page, 'I’m arriving').click();
  await getVisibleText(page, 'I’ve arrived').click();
  await captureScreen(page, 'kiosk-invalid');
  await getVisibleText(page, 'Back').click();
  await fillArrivalForm(page, 'Sam Reed');
  await captureKiosk(page, 'kiosk');
  await page.getByLabel('Who are you visiting?').fill('Zebedee');
  await page.getByText('We can’t find that name').waitFor();
  await captureScreen(page, 'kiosk-no-host');
  await page.getByLabel('Who are you visiting?').fill('');
  await setConnected(page, false);
  await captureScreen(page, 'kiosk-offline');
});

test('kiosk start and departure', async ({ page }) => {
  await startKiosk(page);
  await captureKiosk(page, 'kiosk-start');
  await getVisibleText(page, 'I’m leaving').click();
  await page.getByLabel('Your name').fill('Dev');
  await getVisibleText(page, 'Sign me out').click();
  await page.getByText('We can’t find that name').waitFor();
  await captureScreen(page, 'kiosk-departure');
});

test('kiosk thank-you', async ({ page }) => {
  await startKiosk(page);
  await fillArrivalForm(page, 'Sam Reed');
  await getVisibleText(page, 'I’ve arrived').click();
  await getVisibleText(page, 'Thank you.').waitFor();
  await captureKiosk(page, 'kiosk-thanks');
});

test('kiosk exit and revocation', async ({ page, demo }) => {
  const { deviceId, tenant } = await startKiosk(page);
  await page.getByRole('button', { name: 'Leave kiosk mode' }).click();
  await captureScreen(page, 'kiosk-exit');
  await getVisibleText(page, 'Back to visitor check-in').click();
  const administrator = await demo.signInByApi('lena');
  await administrator.callApi('POST', '/me/kiosk-exit', { deviceId, tenantId: tenant.id });
  await page.reload();
  await getVisibleText(page, 'This kiosk is switched off').waitFor();
  await captureScreen(page, 'kiosk-revoked');
});

test('console pages for kiosks, visits and assets', async ({ page, demo }) => {
  await startKiosk(page);
  await page.setViewportSize(TABLET_VIEWPORTS.landscape);
  await signInToConsole(page, demo.emails.lena);
  for (const path of ['visits/kioskdevice', 'visits/visit', 'assets/asset']) {
    const name = `screenshots/console-${path.split('/')[1]}`;
    await page.goto(`${API_URL}/admin/${path}/`);
    await page.screenshot({ path: `${name}-list.png` });
    await page.locator('#result_list tbody a').first().click();
    await page.waitForURL('**/change/');
    await page.screenshot({ path: `${name}.png` });
  }
});

test('console confirmation of a visit’s deletion', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, '/admin/visits/visit/');
  await page.locator('#result_list tbody a').first().click();
  await page.getByRole('link', { name: /^Delete/ }).click();
  await page.getByText('arrival notification is deleted too').waitFor();
  await page.screenshot({ path: 'screenshots/console-visit-deletion.png' });
});
