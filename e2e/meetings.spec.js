import { signInToConsole } from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';

test('confirming the last unanswered meeting clears the badge of its tile', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex');
  await page.getByRole('button', { name: 'Meetings · 1' }).click();

  await page.getByRole('button', { name: 'Confirm: Regatta volunteers’ briefing' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Meetings', exact: true })).toBeVisible();
});

test('agenda rows entered in the console reach the app', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, '/admin/meetings/meeting/add/');
  await page.locator('[name=title]').fill('Boat fund meeting');
  await page.locator('[name=starts_at_0]').fill('2040-07-04');
  await page.locator('[name=starts_at_1]').fill('19:00');
  await page.locator('[name=agenda_items]').fill('Donations so far');
  await page.getByText('Add agenda item').click();
  await page.locator('[name=agenda_items]').nth(1).fill('Boats, blades and riggers');
  await page.locator('[name=_save]').click();
  await page.getByText('was added successfully').waitFor();

  await demo.openApp('tomas', '/meetings');
  await getVisibleText(page, 'Boat fund meeting').click();

  await expect(getVisibleText(page, 'Boats, blades and riggers')).toBeVisible();
});
