import { expect, getVisibleText, test } from '../support/fixtures';
import { startKiosk } from '../support/kiosk';
import { listMemberScreens, openScreen, RICH_TEXT_ROUTES } from '../support/screens';
import { captureScreen, NARROW_LANGUAGES, saveScreenshot } from '../support/screenshots';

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
  await saveScreenshot(page, 'german-kiosk');
});

for (const language of NARROW_LANGUAGES) {
  test.describe(`on a phone with the language ${language}`, () => {
    test.use({ locale: `${language}-${language.toUpperCase()}` });

    // Unlike captureScreen's overlay, this also translates section titles and the server's text.
    test('every screen', async ({ page, demo }) => {
      test.slow();
      const screens = await listMemberScreens(await demo.openApp('alex'));
      await getVisibleText(page, 'Sunrise sculling').waitFor();
      for (const { route, path, text } of screens) {
        await openScreen(page, path);
        await expect(page.getByRole('progressbar', { name: 'Lädt' })).toHaveCount(0);
        if (RICH_TEXT_ROUTES.includes(route))
          await getVisibleText(page.frameLocator('iframe'), text).waitFor();
        const nameParts = `phone-${language}${route}${new URL(page.url()).search}`.match(/\w+/g);
        await saveScreenshot(page, nameParts.join('-'));
      }
    });
  });
}
