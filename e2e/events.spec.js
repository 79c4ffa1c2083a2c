import { expect, getVisibleText, test } from './support/fixtures';

test('acceptance 1: a full event offers only Join waitlist, and joining shows position 1', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex', '/events');
  await getVisibleText(page, 'Coached pairs outing').click();
  await getVisibleText(page, 'About').waitFor();
  const rsvpButtons = page.getByRole('button', { name: /: Coached pairs outing$/ });
  await expect(rsvpButtons).toHaveText(['Join waitlist']);

  await rsvpButtons.click();

  await expect(getVisibleText(page, 'Waitlist · 1st')).toBeVisible();
});
