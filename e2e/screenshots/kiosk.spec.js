import { API_URL } from '../support/addresses';
import { signInToConsole } from '../support/console';
import { getVisibleText, setConnected, test } from '../support/fixtures';
import { fillArrivalForm, startKiosk } from '../support/kiosk';
import { captureScreen } from '../support/screenshots';

const RELAYOUT_DURATION_MS = 500;
const TABLET_VIEWPORTS = {
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

async function captureTablets(page, name) {
  for (const [orientation, viewport] of Object.entries(TABLET_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RELAYOUT_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${name}.tablet-${orientation}.png`,
      style: '#dev-panel { display: none }',
    });
  }
}

test.beforeEach(({ demo }) => demo.openApp('lena', '/visits'));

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
  await captureScreen(page, 'kiosk');
  await page.getByLabel('Company').fill('Reed Marine');
  await captureTablets(page, 'kiosk');
  await setConnected(page, false);
  await captureScreen(page, 'kiosk-offline');
});

test('kiosk start and departure', async ({ page }) => {
  await startKiosk(page);
  await captureScreen(page, 'kiosk-start');
  await captureTablets(page, 'kiosk-start');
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
  await captureScreen(page, 'kiosk-thanks');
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
