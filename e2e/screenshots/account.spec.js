import { readSignInCode } from '../../dev/demoSignIn';
import { API_URL } from '../support/addresses';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { openLiveApp } from '../support/pushes';
import { captureScreen, failWithServerError } from '../support/screenshots';
import { enterCode, inviteToNewTenant, readInviteUrl, requestCode } from '../support/signIn';

test.use({ organisations: 'club workplace choir' });

test('sign-in', async ({ page, demo }) => {
  await page.goto('/');
  await getVisibleText(page, 'Continue').waitFor();
  await captureScreen(page, 'sign-in');
  await getVisibleText(page, 'Continue').click();
  await captureScreen(page, 'sign-in-invalid');
  await requestCode(page, demo.emails.alex);
  await page.getByLabel('Six-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');
  const isZeroCode = (await readSignInCode(API_URL, demo.emails.alex)) === '000000';
  await page.getByLabel('Six-digit code').fill(isZeroCode ? '111111' : '000000');
  await page.getByText('That code isn’t right').waitFor();
  await captureScreen(page, 'sign-in-code-incorrect');
  await page.route(`${API_URL}/me`, failWithServerError, { times: 1 });
  await enterCode(page, demo.emails.alex);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sign-in-account-error');
  await getButton(page, 'Retry').click();
  await getVisibleText(page, 'Where to first?').waitFor();
  await captureScreen(page, 'sign-in-organisations');
  await page.evaluate(() => {
    const { session } = window.foyerDev;
    const { account } = session.store.getState();
    return session.setAccount({ ...account, user: { ...account.user, displayName: '' } });
  });
  await captureScreen(page, 'sign-in-name');
});

test('a revoked session', async ({ page, demo }) => {
  const { callApi, tokens } = await openLiveApp({ page, demo }, '/');
  await callApi('POST', '/auth/sign-out', { refreshToken: tokens.refreshToken });
  await page.getByText('You’ve been signed out').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('no membership', async ({ page }) => {
  const email = `guest${Date.now()}@example.org`;
  await page.goto('/');
  await requestCode(page, email);
  await enterCode(page, email);
  await getVisibleText(page, 'No organisation yet').waitFor();
  await captureScreen(page, 'sign-in-no-membership');
});

test('profile', async ({ page, demo }) => {
  await demo.openApp('alex', '/profile');
  await getVisibleText(page, 'Switch organisation').waitFor();
  await captureScreen(page, 'profile');
  await getVisibleText(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out');
  await getVisibleText(page, 'Cancel').click();
  await getVisibleText(page, 'Switch organisation').click();
  await captureScreen(page, 'profile-organisations');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await getVisibleText(page, 'Alex Morgan').click();
  await captureScreen(page, 'profile-name');
});

test('an invitation and long names', async ({ page, demo }) => {
  const alex = await demo.openApp('alex', '/profile', 'choir');
  await alex.callApi('PUT', '/me', { displayName: 'Maximiliana Featherstonehaugh-Cholmondeley' });
  await inviteToNewTenant(alex.email, 'Thames Valley Canal and Towpath Conservation Volunteers');
  await page.reload();
  await getVisibleText(page, 'You have a new invitation').waitFor();
  await captureScreen(page, 'profile-invitation');
  await getVisibleText(page, 'You have a new invitation').click();
  await captureScreen(page, 'profile-organisations-invitation');
  await getButton(page, /^Decline invitation from/).click();
  await captureScreen(page, 'profile-organisations-decline');
  await getVisibleText(page, 'Cancel').click();
  await getButton(page, /^Accept/).click();
  await getButton(page, /^Thames Valley/).click();
  await getVisibleText(page, 'Nothing planned yet').waitFor();
  await captureScreen(page, 'home-new-organisation');
});

test('changing the address', async ({ page, demo }) => {
  async function submitAddress(email) {
    await page.getByLabel('New e-mail address').fill(email);
    await getButton(page, 'Send code').click();
    await page.getByLabel('Six-digit code').waitFor();
  }

  const newEmail = `new.${demo.emails.alex}`;
  await demo.openApp('alex', '/settings/email');
  await getButton(page, 'Send code').waitFor();
  await captureScreen(page, 'email-form');
  await submitAddress(demo.emails.priya);
  await enterCode(page, demo.emails.priya);
  await page.getByText(/has its own account/).waitFor();
  await captureScreen(page, 'email-in-use');
  await submitAddress(newEmail);
  await captureScreen(page, 'email-code');
  await enterCode(page, newEmail);
  await getVisibleText(page, 'Address changed').waitFor();
  await captureScreen(page, 'email-changed');
});

test('an invite link for another address', async ({ page, demo }) => {
  await inviteToNewTenant(demo.emails.priya, 'Canal Club');
  const { hash } = await readInviteUrl(demo.emails.priya);
  await demo.openApp('alex', `/sign-in?invite=${hash.slice(1)}`);
  await page.getByText('That invitation is for another address').waitFor();
  await captureScreen(page, 'profile-organisations-foreign-link');
});

test('two invitations at the first sign-in', async ({ page }) => {
  const email = `invited${Date.now()}@example.org`;
  await inviteToNewTenant(email, 'Canal Club');
  await inviteToNewTenant(email, 'Harbour Runners');
  await page.goto('/');
  await requestCode(page, email);
  await enterCode(page, email);
  await getVisibleText(page, 'You’re invited.').waitFor();
  await captureScreen(page, 'sign-in-invitations');
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await enterCode(page, email);
  await getButton(page, 'Sign in').click();
  await getVisibleText(page, 'Not now').waitFor();
  await page.screenshot({ path: 'screenshots/console-invitations.png' });
});
