import { getVisibleText, test } from '../support/fixtures';
import { startKiosk } from '../support/kiosk';
import { captureScreen } from '../support/screenshots';

test('language choice', async ({ page, demo }) => {
  await demo.openApp('lena', '/profile');
  await getVisibleText(page, 'Language').click();
  await page.evaluate(() => window.foyerDev.setLanguage('de'));
  await getVisibleText(page, 'Wie mein Handy').waitFor();
  await captureScreen(page, 'language');
});

test('kiosk languages', async ({ page, demo }) => {
  await demo.openApp('lena', '/visits');
  await startKiosk(page);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await captureScreen(page, 'kiosk-start-german');
  await getVisibleText(page, 'Ich komme an').click();
  await captureScreen(page, 'kiosk-german');
});
