import { API_URL } from '../support/addresses';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';
import { enterCode } from '../support/signIn';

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

test('a pending request in Profile', async ({ page, demo }) => {
  const { callApi } = await demo.signInByApi('priya');
  await callApi('POST', '/me/deletion-requests', { tenantId: null });
  await demo.openApp('priya', '/profile');
  await getVisibleText(page, 'Deletion requested').waitFor();
  await captureScreen(page, 'profile-pending-deletion');
});

test('public pages', async ({ page, demo }) => {
  await page.goto(`${API_URL}/invite?organisation=${demo.tenantIds.club}#ABCD-EFGH-JKMN`);
  await captureScreen(page, 'public-invite');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await captureScreen(page, 'public-privacy');
  await page.getByRole('link', { name: 'Delete your data', exact: true }).click();
  await captureScreen(page, 'public-deletion-email');
  await page.getByLabel('E-mail address').fill(demo.emails.priya);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').fill('481');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'public-deletion-code-incorrect');
  await enterCode(page, demo.emails.priya);
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'public-deletion-options');
  await getButton(page, 'Request deletion').click();
  await captureScreen(page, 'public-deletion-requested');
});
