import { getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

for (const organisationKey of ['club', 'workplace', 'choir']) {
  test.describe(organisationKey, () => {
    test.use({ organisations: organisationKey });

    test('home', async ({ page, demo }) => {
      await demo.openApp('alex');
      await getVisibleText(page, 'Next up').waitFor();
      await captureScreen(page, `home-${organisationKey}`);
    });
  });
}
