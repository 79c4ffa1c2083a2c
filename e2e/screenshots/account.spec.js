import { getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { enterCode, requestCode } from '../support/signIn';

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
  await enterCode(page, demo.emails.alex);
  await getVisibleText(page, 'Where to first?').waitFor();
  await captureScreen(page, 'sign-in-organisations');
  await page.evaluate(() => {
    const { session } = window.foyerDev;
    const { account } = session.store.getState();
    return session.setAccount({ ...account, user: { ...account.user, displayName: '' } });
  });
  await captureScreen(page, 'sign-in-name');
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
