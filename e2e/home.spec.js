import { expect, getButton, getVisibleText, test } from './support/fixtures';

test('a double tap answers one card, and Undo makes it unanswered again', async ({
  page,
  demo,
}) => {
  const alex = await demo.openApp('alex');
  async function countUnanswered() {
    const { badgeCounts } = await alex.callApi('GET', '/home');
    return badgeCounts.events + badgeCounts.meetings;
  }
  const initialCount = await countUnanswered();

  await getVisibleText(page, 'Not going').first().dblclick({ delay: 60 });
  await getButton(page, 'Undo').waitFor();
  expect(await countUnanswered()).toBe(initialCount - 1);
  await getButton(page, 'Undo').click();

  await expect.poll(countUnanswered).toBe(initialCount);
});

test.describe('the chevron of the organisation switcher', () => {
  /** Returns the horizontal distance from the start of the tenant's name to the chevron. */
  async function measureChevronOffset(page) {
    const nameBox = await getVisibleText(page, 'Riverside Rowing Club').boundingBox();
    const chevronBox = await page.getByTestId('TenantChevron').boundingBox();
    return chevronBox?.x - nameBox.x;
  }

  test('follows a single-line name', async ({ page, demo }) => {
    await demo.openApp('alex');
    await getVisibleText(page, 'Next up').waitFor();

    expect(await measureChevronOffset(page)).toBeGreaterThan(0);
  });

  test('moves to the logo when the name wraps', async ({ page, demo }) => {
    await demo.openApp('alex');

    await page.evaluate(() => window.foyerDev.simulateFontScale(2));

    await expect.poll(() => measureChevronOffset(page)).toBeLessThan(0);
  });
});
