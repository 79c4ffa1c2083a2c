import { signInToConsole } from '../support/console';
import { findEvent } from '../support/events';
import { test } from '../support/fixtures';

const EVENTS_PATH = '/admin/events/event/';
const DESKTOP_VIEWPORT = { width: 1280, height: 2000 };

async function capturePage(page, name, viewport = DESKTOP_VIEWPORT) {
  await page.setViewportSize(viewport);
  await page.screenshot({ path: `screenshots/admin-${name}.png`, animations: 'disabled' });
}

test.use({ viewport: DESKTOP_VIEWPORT });

test('new event', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, `${EVENTS_PATH}add/`);
  await capturePage(page, 'event');

  await page.getByLabel('Repeats').selectOption('Every week');
  await page.getByLabel('All day').check();
  await capturePage(page, 'event-repeating');
});

test('date of a series', async ({ page, demo }) => {
  const event = await findEvent(await demo.signInByApi('lena'), 'Boathouse supper');
  await signInToConsole(page, demo.emails.lena, `${EVENTS_PATH}${event.id}/change/`);
  await capturePage(page, 'event-series');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 2600 });
  await page.reload();
  await capturePage(page, 'event-series-narrow', page.viewportSize());
});

test('cancellation of a series', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, EVENTS_PATH);
  await capturePage(page, 'events');

  await page.getByRole('row', { name: 'Squad training' }).last().getByRole('checkbox').check();
  await page.locator('select[name=action]').selectOption('cancel_events');
  await page.locator('button[name=index]').click();
  await page.getByRole('button', { name: 'Cancel and tell them' }).waitFor();
  await capturePage(page, 'event-cancellation', { width: 1280, height: 800 });
});

for (const [name, path] of Object.entries({
  site: 'locations/site/add',
  attendees: 'events/rsvp',
})) {
  test(`${name} page`, async ({ page, demo }) => {
    await signInToConsole(page, demo.emails.lena, `/admin/${path}/`);
    await capturePage(page, name);
  });
}
