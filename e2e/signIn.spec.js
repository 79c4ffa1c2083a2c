import { API_URL } from './support/addresses';
import { expect, getVisibleText, test } from './support/fixtures';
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
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('Sunrise sculling')),
  );

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await expect(getVisibleText(page, 'Sunrise sculling')).toBeVisible();
});

test.describe('with two memberships', () => {
  test.use({ organisations: 'club workplace' });

  test('switching organisation renders no frame that mixes both', async ({ page, demo }) => {
    await demo.openApp('alex');
    await page.getByRole('tab', { name: 'Events' }).click();
    await getVisibleText(page, 'Sunrise sculling').waitFor();
    await page.getByRole('tab', { name: 'Profile' }).click();
    await getVisibleText(page, 'Switch organisation').click();
    await page.evaluate(() => {
      window.mixedFrameCount = 0;
      new MutationObserver(() => {
        const html = document.getElementById('root').innerHTML;
        if (html.includes('--color-primary: #4338ca') && html.includes('Sunrise sculling'))
          window.mixedFrameCount += 1;
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    });

    await page.getByRole('button', { name: /Northgate Studio/ }).click();

    await expect(page.getByRole('tab', { name: 'Home' })).toHaveCSS(
      'background-color',
      'rgb(67, 56, 202)',
    );
    expect(await page.evaluate(() => window.mixedFrameCount)).toBe(0);
  });
});
