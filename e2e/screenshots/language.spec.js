import { getVisibleText, test } from '../support/fixtures';
import { startKiosk } from '../support/kiosk';
import { captureScreen, saveScreenshot } from '../support/screenshots';

// These have section titles or server text, which captureScreen's overlay leaves in English.
const SCREENS = [
  { name: 'notifications', path: '/notifications', text: '3 ungelesen' },
  { name: 'meetings', path: '/meetings', text: /\d{4}$/ },
  { name: 'events', path: '/events', text: 'Sunrise sculling' },
  { name: 'tasks', path: '/tasks', text: 'Return the club radio' },
];

test.use({ viewport: { width: 320, height: 1000 } });

test('language choice', async ({ page, demo }) => {
  await demo.openApp('lena', '/settings/language');
  await getVisibleText(page, 'Same as my phone').waitFor();
  await captureScreen(page, 'language');
});

test('kiosk languages', async ({ page, demo }) => {
  await demo.openApp('lena', '/visits');
  await startKiosk(page);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await getVisibleText(page, 'Ich komme an').waitFor();
  await saveScreenshot(page, 'kiosk-start.german');
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('lists', async ({ page, demo }) => {
    await demo.openApp('alex');
    await page.getByRole('tab').first().waitFor();
    for (const { name, path, text } of SCREENS) {
      await page.evaluate((href) => window.foyerDev.router.navigate(href), path);
      await getVisibleText(page, text).first().waitFor();
      await saveScreenshot(page, `${name}.german`);
    }
  });
});
