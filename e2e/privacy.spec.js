import { API_URL } from './support/addresses';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { enterCode } from './support/signIn';

test('a member requests deletion and cancels it', async ({ page, demo }) => {
  const member = await demo.openApp('priya', '/profile');
  await getVisibleText(page, 'Delete my data').click();
  await getVisibleText(page, 'My data in Riverside Rowing Club').click();
  await getVisibleText(page, 'Request deletion').click();
  await expect(page.getByText(/Will be deleted on/)).toBeVisible();

  await getVisibleText(page, 'Cancel deletion').click();

  await expect(getVisibleText(page, 'Cancelled. Your data stays.')).toBeVisible();
  expect((await member.callApi('GET', '/me/deletion-requests')).results).toEqual([]);
});

test('a deletion requested on the public page shows in Profile', async ({ page, demo }) => {
  await page.goto(`${API_URL}/delete-data`);
  await page.getByLabel('E-mail address').fill(demo.emails.priya);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await enterCode(page, demo.emails.priya);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Cancel deletion').waitFor();

  await demo.openApp('priya', '/profile');

  await expect(getVisibleText(page, 'Deletion requested')).toBeVisible();
});
