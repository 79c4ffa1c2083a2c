import { expect, getVisibleText, test } from './support/fixtures';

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
