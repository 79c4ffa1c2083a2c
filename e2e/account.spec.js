import { API_URL } from './support/addresses';
import { disableModule, signInToConsole } from './support/console';
import { expect, getButton, getVisibleText, test, waitForStoredHome } from './support/fixtures';
import { openLiveApp } from './support/pushes';
import { enterCode, inviteToNewTenant, requestCode } from './support/signIn';

const PRIVATE_TASK_TITLE = 'Return the club radio';

async function switchOrganisation(page, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getVisibleText(page, 'Switch organisation').click();
  await getButton(page, name).click();
}

test('the next person to sign in sees none of the previous one’s tasks', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await getVisibleText(page, PRIVATE_TASK_TITLE).waitFor();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await page.route(`${API_URL}/agenda`, () => {});

  await requestCode(page, demo.emails.tomas);
  await enterCode(page, demo.emails.tomas);
  await page.getByRole('heading', { name: /Tomás$/ }).waitFor();
  await page.getByRole('tab', { name: 'Tasks' }).click();

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText(PRIVATE_TASK_TITLE)).toHaveCount(0);
});

test('an invitation link leads a signed-in member to the new organisation', async ({
  page,
  demo,
}) => {
  const priya = await demo.openApp('priya');
  await inviteToNewTenant(priya.email, 'Canal Club');

  await page.goto('/sign-in?invite=ABCD-EFGH-JKMN');
  await getButton(page, 'Accept invitation from Canal Club').click();
  await getButton(page, /^Canal Club/).click();

  await expect(page).toHaveURL('/');
  await expect(getVisibleText(page, 'Nothing planned yet')).toBeVisible();
});

test('a module that is switched off while open becomes unavailable', async ({
  page,
  context,
  demo,
}) => {
  await openLiveApp({ page, demo }, '/meetings');
  await getVisibleText(page, 'Committee meeting').waitFor();

  await disableModule(await context.newPage(), demo, 'Meetings');

  await expect(getVisibleText(page, 'No longer available.')).toBeVisible();
});

test('a tab that is switched off while open gives way to Home', async ({ page, context, demo }) => {
  await openLiveApp({ page, demo }, '/events');
  await getVisibleText(page, 'Sunrise sculling').waitFor();

  await disableModule(await context.newPage(), demo, 'Events');

  await expect(page.getByRole('tab')).toHaveText([/Home/, /Tasks/, /Profile/]);
  await expect(getVisibleText(page, 'Next up')).toBeVisible();
});

test.describe('with two memberships', () => {
  test.use({ organisations: 'club workplace' });

  test('a removed member keeps the other organisation', async ({ page, context, demo }) => {
    const alex = await openLiveApp({ page, demo }, '/meetings');
    const { memberships } = await alex.callApi('GET', '/me');
    const { id } = memberships.find(({ tenantId }) => tenantId === alex.tenantId);
    const consolePage = await context.newPage();
    await signInToConsole(consolePage, demo.emails.lena, `/admin/tenants/membership/${id}/delete/`);

    await consolePage.getByRole('button', { name: /^Yes/ }).click();

    await getVisibleText(page, 'You’re no longer a member of Riverside Rowing Club.').waitFor();
    await expect(page.getByText('Riverside Rowing Club', { exact: true })).toHaveCount(0);
    await getButton(page, /^Northgate Studio/).click();
    await expect(getVisibleText(page, 'Next up')).toBeVisible();
  });

  test('each organisation opens from its own cache after an offline restart', async ({
    page,
    demo,
  }) => {
    await demo.openApp('alex');
    await waitForStoredHome(page, 'Enter the spring head race');
    await switchOrganisation(page, /^Northgate Studio/);
    await waitForStoredHome(page, 'Design critique');
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.reload();
    await getVisibleText(page, 'Offline').waitFor();

    await switchOrganisation(page, /^Riverside Rowing Club/);

    await expect(getVisibleText(page, 'Enter the spring head race')).toBeVisible();
  });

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
