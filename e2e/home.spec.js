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
