import { API_URL } from '../support/addresses';
import { CONSOLE_VIEWPORT, signInToConsole } from '../support/console';
import { getButton, test } from '../support/fixtures';

test.use({ viewport: CONSOLE_VIEWPORT });

async function captureVariants(page, name) {
  const variants = [
    ['320', { width: 320, height: 720 }],
    ['light', CONSOLE_VIEWPORT],
  ];
  await page.waitForLoadState('load');
  for (const [suffix, viewport] of variants) {
    await page.setViewportSize(viewport);
    const path = `screenshots/console-${name}-${suffix}.png`;
    await page.screenshot({ path, animations: 'disabled' });
  }
}

test('console stale form and counted removal', async ({ page, context, demo }) => {
  await signInToConsole(page, demo.emails.lena, '/admin/meetings/meeting/');
  await page.getByRole('link', { name: 'Committee meeting' }).first().click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await page.waitForURL(/change/);
  const otherPage = await context.newPage();
  await otherPage.goto(page.url());
  await otherPage.getByLabel('Coaches').click();
  await otherPage.getByLabel('Title').fill('Spring planning');
  await getButton(otherPage, 'Save').dblclick();
  await otherPage.getByText('was changed successfully').waitFor();

  await page.getByLabel('Title').fill('Season planning');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: /Not saved yet/ }).waitFor();
  await captureVariants(page, 'stale-form');

  await getButton(page, 'Save').click();
  await page.getByText('was changed successfully').waitFor();
  await page.goto(`${API_URL}/admin/tenants/membership/?q=Alex`);
  await page.getByRole('link', { name: /^Alex/ }).first().click();
  await page.getByRole('link', { name: 'Delete' }).click();
  await getButton(page, 'Yes, delete').waitFor();
  await captureVariants(page, 'counted-removal');
});
