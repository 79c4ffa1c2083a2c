import { API_URL } from '../support/addresses';
import { getTenantDay } from '../support/bookings';
import { signInToConsole } from '../support/console';
import { getButton, test } from '../support/fixtures';

const VIEWPORT_WIDTHS = [390, 1280];

test.use({ organisations: 'workplace', viewport: { width: 1280, height: 900 } });

async function captureWidths(page, name, height = 900) {
  for (const width of VIEWPORT_WIDTHS) {
    await page.setViewportSize({ width, height });
    await page.waitForLoadState('load');
    await page.screenshot({
      path: `screenshots/console-${name}.${width}.png`,
      animations: 'disabled',
    });
  }
}

test('console resources, closures and bookings', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.alex, '/admin/bookings/resource/');
  await captureWidths(page, 'resources');
  await page.getByRole('link', { name: 'Boardroom' }).click();
  await page.getByLabel('Closed on Sunday').waitFor();
  await captureWidths(page, 'resource', 2000);
  await page.getByRole('link', { name: 'Delete' }).click();
  await page.waitForURL('**/delete/');
  await captureWidths(page, 'resource-deletion');
  await page.goto(`${API_URL}/admin/bookings/booking/add/`);
  await captureWidths(page, 'booking');
  await page.goto(`${API_URL}/admin/bookings/closure/add/`);
  await page.getByLabel('Reason').fill('office move');
  await page.getByLabel('First day').fill(getTenantDay(1));
  await page.getByLabel('Last day').fill(getTenantDay(6));
  await getButton(page, 'Save').click();
  await page.getByText('These bookings would be cancelled').waitFor();
  await captureWidths(page, 'closure-conflicts');
});

test('console roll call and asset history', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.alex, '/admin/visits/onsitevisit/');
  await captureWidths(page, 'on-site');
  await page.goto(`${API_URL}/admin/assets/asset/`);
  await page.getByRole('row', { name: 'NGS-0027' }).getByRole('link').click();
  await page.getByText('Who had it').waitFor();
  await captureWidths(page, 'asset-history', 1200);
});
