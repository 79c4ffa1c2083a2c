import { findEvent, openEvent, setClockBeforeStart } from '../support/events';
import { dismissSheet, getButton, getVisibleText, pressTab, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('family event list', async ({ page, demo }) => {
  await demo.openApp('nina', '/events');
  await getVisibleText(page, 'Winter erg session').waitFor();
  await captureScreen(page, 'family-events');
  await page.getByRole('button', { name: 'Attend, for Maja: Winter erg session' }).click();
  await getVisibleText(page, 'Going').waitFor();
  await captureScreen(page, 'family-events-answered');
  await getButton(page, 'More filters').click();
  await captureScreen(page, 'family-events-filters');
  await pressTab(page, 'Tasks');
  await getButton(page, /For Maja/)
    .first()
    .waitFor();
  await captureScreen(page, 'family-tasks');
});

test('family event detail', async ({ page, demo }) => {
  await openEvent(demo, 'nina', 'Junior training');
  await getVisibleText(page, 'Help on the bank').waitFor();
  await captureScreen(page, 'family-event');
  await getVisibleText(page, 'We’ll help').click();
  await captureScreen(page, 'family-event-duty');
  await dismissSheet(page);
  await getVisibleText(page, 'All dates').click();
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'family-event-series');
});

test('family event that is full', async ({ page, demo }) => {
  await openEvent(demo, 'nina', 'Junior capsize drill');
  await getVisibleText(page, 'Waitlist · 1st').waitFor();
  await captureScreen(page, 'family-event-full');
});

test('family reply cards on Home', async ({ page, demo }) => {
  await demo.openApp('nina');
  await getVisibleText(page, 'Needs your reply').waitFor();
  await captureScreen(page, 'family-home');
});

test('family day sheet', async ({ page, demo }) => {
  const event = await findEvent(await demo.signInByApi('nina'), 'Junior training');
  await setClockBeforeStart(page, event, 9 * 60);
  await demo.openApp('nina', '/events?view=month');
  const selectedDay = page.getByLabel(/\d events?$/).and(page.locator('[aria-selected=true]'));
  await selectedDay.click({ delay: 800 });
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'family-day-sheet');
});
