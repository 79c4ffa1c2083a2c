import { API_URL } from './support/addresses';
import { expect, getVisibleText, test, waitForStoredText } from './support/fixtures';
import { enterCode, requestCode } from './support/signIn';

test('a member signs in with an e-mailed code and attends an event', async ({ page, demo }) => {
  await page.goto('/');
  await requestCode(page, ` ${demo.emails.priya.toUpperCase()} `);
  await enterCode(page, demo.emails.priya);
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveCSS(
    'background-color',
    'rgb(14, 124, 102)',
  );

  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'Attend: Sunrise sculling' }).click();

  const otherDevice = await demo.signInByApi('priya');
  await expect
    .poll(
      async () =>
        (await otherDevice.callApi('GET', '/events')).results.find(
          ({ title }) => title === 'Sunrise sculling',
        ).rsvp?.status,
    )
    .toBe('going');
});

test('Retry signs in after the response to the code was lost', async ({ page, demo }) => {
  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route(`${API_URL}/auth/verify`, dropResponse, { times: 1 });
  await page.goto('/');
  await requestCode(page, demo.emails.priya);
  await enterCode(page, demo.emails.priya);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the dev panel signs in through the code flow', async ({ page }) => {
  await page.goto('/');
  await getVisibleText(page, 'Dev').click();

  await page.getByRole('button', { name: 'Sign in as priya@example.org' }).click();

  await expect(getVisibleText(page, 'Riverside Rowing Club')).toBeVisible();
});

test('an unreachable server leaves cached events visible after a restart', async ({
  page,
  demo,
}) => {
  await demo.openApp('priya', '/events');
  await waitForStoredText(page, 'Sunrise sculling');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, 'Sunrise sculling')).toBeVisible();
});
