import { signInToConsole } from './support/console';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

/** Taps each of `locators` in turn. Each must be on screen, so a job needs no scrolling. */
async function tapInOrder(locators) {
  for (const locator of locators) {
    await expect(locator).toBeInViewport();
    await locator.tap();
  }
}

function getTrainingLink(page) {
  return page.getByRole('link', { name: 'Junior training' }).first();
}

test.beforeEach(async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.priya);
});

test('a leader cancels a training with a reason in four taps', async ({ page }) => {
  await tapInOrder([
    getTrainingLink(page),
    page.getByRole('link', { name: 'Cancel event' }),
    page.getByLabel('Reason'),
  ]);
  await page.keyboard.type('The river is too high.');
  await tapInOrder([page.getByRole('button', { name: 'Cancel and tell them' })]);

  await expect(page.getByText('Cancelled: The river is too high.')).toBeVisible();
});

test('a leader reminds those who have not replied in two taps', async ({ page, demo }) => {
  await tapInOrder([getTrainingLink(page), page.getByRole('button', { name: 'Remind' })]);

  await expect(page.getByText('Last reminded')).toBeVisible();
  const guardian = await demo.signInByApi('nina');
  const { results } = await guardian.callApi('GET', '/notifications');
  expect(results[0].title).toBe('Are you coming? Junior training');
});

test('a leader ticks the first attendance in two taps', async ({ page }) => {
  const firstCheckbox = page.getByRole('checkbox').first();

  await tapInOrder([getTrainingLink(page), firstCheckbox]);

  await expect(page.getByText('1 of 6 here')).toBeVisible();
  await page.reload();
  await expect(firstCheckbox).toBeChecked();
});

test('a tick that is not saved is taken back with a message', async ({ page, context }) => {
  const firstCheckbox = page.getByRole('checkbox').first();
  await getTrainingLink(page).tap();
  await page.waitForURL('**/audience/**');

  await context.setOffline(true);
  await firstCheckbox.tap();

  await expect(page.getByText('Not saved.')).toBeVisible();
  await expect(firstCheckbox).not.toBeChecked();
});

test('a leader replies for a member', async ({ page }) => {
  await tapInOrder([
    getTrainingLink(page),
    page.getByRole('link', { name: 'No reply 1' }),
    page.getByText('Jonas Berg'),
    page.getByRole('button', { name: 'Going', exact: true }),
  ]);

  await expect(page.getByRole('link', { name: 'Going 7' })).toBeVisible();
});
