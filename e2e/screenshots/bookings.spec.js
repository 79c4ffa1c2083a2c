import {
  findResource,
  getSlot,
  getTenantDay,
  openTomorrowSlots,
  selectDay,
} from '../support/bookings';
import { getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const LONG_NAME =
  'The upstairs committee room with the balcony that overlooks the river and bridge';

test('resource list', async ({ page, demo }) => {
  await demo.openApp('alex', '/bookings');
  await getVisibleText(page, 'Committee room').waitFor();
  await selectDay(page, getTenantDay(2));
  await getVisibleText(page, 'Closed: floor repairs').waitFor();
  await captureStates(page, 'bookings', {
    apiPath: '/resources',
    empty: { text: 'Nothing to book yet' },
  });
});

test('slot grid', async ({ page, demo }) => {
  const member = await demo.openApp('alex', '/bookings');
  const apiPath = `/resources/${(await findResource(member, 'Committee room')).id}/slots`;
  await openTomorrowSlots(page, 'Committee room');
  await getSlot(page, '14:00').click();
  await captureStates(page, 'booking-slots', {
    apiPath,
    empty: { text: 'No slots left' },
  });
  await captureWithRoute(page, 'booking-slots-long-title', {
    apiPath,
    handleRoute: transformResponse((body) => ({
      ...body,
      resource: { ...body.resource, name: LONG_NAME },
    })),
    readyLocator: getVisibleText(page, LONG_NAME),
  });
});

test('slot grid with shared capacity and overnight hours', async ({ page, demo }) => {
  await demo.openApp('priya', '/bookings');
  await openTomorrowSlots(page, 'Rowing machines');
  await captureScreen(page, 'booking-slots-capacity');
  await page.goBack();
  await openTomorrowSlots(page, 'Function room');
  await getSlot(page, '23:00').click();
  await getSlot(page, '00:00').click();
  await captureScreen(page, 'booking-slots-overnight');
});

test.describe('workplace', () => {
  test.use({ organisations: 'workplace' });

  test('booking of several days', async ({ page, demo }) => {
    await demo.openApp('alex', '/bookings');
    await getVisibleText(page, 'Camera kit').click();
    const days = page.locator('#root').getByRole('checkbox');
    await days.nth(1).click();
    await days.nth(4).click();
    await captureScreen(page, 'booking-days');
    await page.getByRole('button', { name: /^Book 4 days/ }).click();
    await getVisibleText(page, 'Confirmed').waitFor();
    await captureScreen(page, 'booking-of-days');
  });
});

test('own bookings', async ({ page, demo }) => {
  await demo.openApp('alex', '/bookings?view=mine');
  await page.getByRole('radio', { name: 'Past' }).click();
  await getVisibleText(page, 'Rowing machines').waitFor();
  await captureScreen(page, 'my-bookings-past');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await getVisibleText(page, 'Committee room').waitFor();
  await captureStates(page, 'my-bookings', {
    apiPath: '/bookings',
    empty: { text: 'No upcoming bookings' },
  });
});

test('booking detail', async ({ page, demo }) => {
  await demo.openApp('alex', '/bookings?view=mine');
  await getVisibleText(page, 'Single scull Heron').click();
  await getVisibleText(page, 'Confirmed').waitFor();
  await captureScreen(page, 'booking');
  await getVisibleText(page, 'Cancel booking').click();
  await captureScreen(page, 'booking-cancel-sheet');
  await getVisibleText(page, 'Yes, cancel it').click();
  await getVisibleText(page, 'Book again').waitFor();
  await captureStates(page, 'booking-cancelled', { apiPath: new URL(page.url()).pathname });
});
