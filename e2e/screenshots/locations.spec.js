import { getVisibleText, test } from '../support/fixtures';
import { captureStates } from '../support/screenshots';

test('locations', async ({ page, demo }) => {
  await demo.openApp('alex', '/locations');
  await getVisibleText(page, 'Clubhouse').waitFor();
  await captureStates(page, 'locations', {
    apiPath: '/sites',
    empty: { text: 'No locations yet' },
  });
});
