import { disableModule } from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';

const RESOURCE_NAME = 'Technique clinic';

async function searchFromHome(page, text) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill(text);
}

test('acceptance 11: with Bookings disabled, no tile or search result shows a resource', async ({
  page,
  demo,
}) => {
  await disableModule(page, demo, 'Bookings');

  await demo.openApp('alex');

  await getVisibleText(page, 'Meetings').waitFor();
  await expect(getVisibleText(page, 'Bookings')).toBeHidden();
  await searchFromHome(page, RESOURCE_NAME);
  await expect(getVisibleText(page, `Nothing found for “${RESOURCE_NAME}”`)).toBeVisible();
});

test('acceptance 11: with Bookings enabled, the tile shows and search opens the resource', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex');
  await expect(getVisibleText(page, 'Bookings')).toBeVisible();

  await searchFromHome(page, RESOURCE_NAME);
  await getVisibleText(page, RESOURCE_NAME).click();

  await expect(page).toHaveURL(/\/bookings\/resources\//);
  await expect(page.getByRole('heading', { name: RESOURCE_NAME })).toBeVisible();
});

test('search ignores letter case and diacritics, and matches word beginnings', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex');

  await searchFromHome(page, 'SÚNRI scul');
  await getVisibleText(page, 'Sunrise sculling').click();

  await expect(page.getByRole('heading', { name: 'Sunrise sculling' })).toBeVisible();
});

for (const [text, title] of [
  ['policies', 'Travel policy'],
  ['expenses', 'Expense claim'],
  ['regata', 'Spring regatta entries are open'],
  ['versammlung', 'Mitgliederversammlung in Bonn'],
  ['how do I claim expenses', 'Claim expenses'],
]) {
  test(`“${text}” finds “${title}”`, async ({ page, demo }) => {
    await demo.openApp('alex', '/search');

    await page.getByRole('searchbox').fill(text);

    await expect(getVisibleText(page, title)).toBeVisible();
  });
}
