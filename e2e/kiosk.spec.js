import { signInToConsole } from './support/console';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { fillArrivalForm, startKiosk } from './support/kiosk';
import { enterCode } from './support/signIn';

async function signInOnKiosk(page, email) {
  await page.getByRole('button', { name: 'Leave kiosk mode' }).click();
  await page.getByLabel('Administrator’s e-mail address').fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await enterCode(page, email);
}

test.beforeEach(async ({ page, demo }) => {
  await demo.openApp('lena', '/visits');
  await startKiosk(page);
});

test('acceptance 10: confirming arrival notifies the host and the visit becomes arrived', async ({
  page,
  demo,
}) => {
  const host = await demo.signInByApi('alex');
  const { id } = await host.callApi('POST', '/visits', { visitorName: 'Zoë Marsh' });

  await fillArrivalForm(page, 'zoe  marsh');
  await page.getByRole('button', { name: 'I’ve arrived' }).click();

  await expect(getVisibleText(page, 'We’ve let Alex Morgan know you’re here.')).toBeVisible();
  expect(await host.callApi('GET', `/visits/${id}`)).toMatchObject({ status: 'arrived' });
  const { results } = await host.callApi('GET', '/notifications');
  expect(results.filter(({ targetId }) => targetId === id)).toMatchObject([
    { title: 'Zoë Marsh has arrived' },
  ]);
});

test('a visitor is on site from their arrival until they leave', async ({
  page,
  context,
  demo,
}) => {
  await fillArrivalForm(page, 'Nora Quinn');
  await getButton(page, 'I’ve arrived').click();
  await getButton(page, 'Done').click();
  const consolePage = await context.newPage();
  await signInToConsole(consolePage, demo.emails.lena, '/admin/visits/onsitevisit/');
  await expect(consolePage.getByText('Nora Quinn')).toBeVisible();

  await getButton(page, 'I’m leaving').click();
  await page.getByLabel('Your name').fill('nora quinn');
  await getButton(page, 'Sign me out').click();
  await getVisibleText(page, 'You’re signed out.').waitFor();
  await consolePage.reload();

  await expect(consolePage.getByText('Nora Quinn')).toBeHidden();
});

test('kiosk mode survives a restart at another route, and Back', async ({ page }) => {
  await page.goto('/profile');
  await expect(getVisibleText(page, 'Welcome.')).toBeVisible();

  await page.goBack();

  await expect(getVisibleText(page, 'Welcome.')).toBeVisible();
});

test('turning a tablet keeps what the visitor entered', async ({ page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  await fillArrivalForm(page, 'Sam Reed');

  await page.setViewportSize({ width: 1180, height: 820 });
  await page.getByRole('button', { name: 'I’ve arrived' }).click();

  await expect(getVisibleText(page, 'Thank you.')).toBeVisible();
});

test('a member cannot end kiosk mode', async ({ page, demo }) => {
  await signInOnKiosk(page, demo.emails.priya);

  await expect(page.getByText('Only an administrator of this organisation')).toBeVisible();
});

test('an administrator’s sign-in ends kiosk mode', async ({ page, demo }) => {
  await signInOnKiosk(page, demo.emails.lena);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
