import { expect, getVisibleText, test } from './support/fixtures';

test('Report issue opens feedback to the organisation, prefilled with the asset', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex', '/my-assets');
  await getVisibleText(page, 'Club radio').click();

  await page.getByRole('button', { name: 'Report issue' }).click();

  await expect(page.getByLabel('Message')).toHaveValue('Issue with RRC-0142, Club radio:\n');
  await expect(page.getByRole('radio', { name: 'To my organisation' })).toBeChecked();
});
