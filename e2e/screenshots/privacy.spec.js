import { getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';

test('your data', async ({ page, demo }) => {
  await demo.openApp('alex', '/settings/privacy');
  await getVisibleText(page, 'Download my data').waitFor();
  await captureScreen(page, 'privacy');
});

test('deletion', async ({ page, demo }) => {
  await demo.openApp('alex', '/settings/delete-data');
  await getVisibleText(page, 'My whole account').waitFor();
  await captureScreen(page, 'deletion-options');
  await getVisibleText(page, 'My data in Riverside Rowing Club').click();
  await captureScreen(page, 'deletion-confirm');
  await getVisibleText(page, 'Request deletion').click();
  await getVisibleText(page, 'Cancel deletion').waitFor();
  await captureStates(page, 'deletion', { apiPath: '/me/deletion-requests' });
});
