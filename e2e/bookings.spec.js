import { findResource, getSlot, getTomorrow, openTomorrowSlots } from './support/bookings';
import { expect, getVisibleText, test } from './support/fixtures';

test('acceptance 5: a slot booked by one member is unavailable to another', async ({
  page,
  demo,
}) => {
  const lena = await demo.signInByApi('lena');
  const [{ id, resourceId, startsAt, endsAt }] = (await lena.callApi('GET', '/bookings')).results;
  await lena.callApi('POST', `/bookings/${id}/cancel`);
  const priya = await demo.signInByApi('priya');
  await priya.callApi('POST', '/bookings', { resourceId, startsAt, endsAt });

  await demo.openApp('tomas', '/bookings');
  await openTomorrowSlots(page, 'Committee room');

  await expect(getSlot(page, '10:00, Taken')).toBeDisabled();
  await expect(getSlot(page, '11:00')).toBeEnabled();
});

test('books two consecutive slots as one booking', async ({ page, demo }) => {
  await demo.openApp('tomas', '/bookings');
  await openTomorrowSlots(page, 'Committee room');

  await getSlot(page, '14:00').click();
  await getSlot(page, '15:00').click();
  await page.getByRole('button', { name: /^Book \w+ 14:00–16:00$/ }).click();
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await page.goBack();
  await page.getByRole('radio', { name: 'My bookings' }).click();

  await expect(getVisibleText(page, 'Tomorrow · 14:00–16:00')).toBeVisible();
});

test('reports a slot taken during the request and refreshes the grid', async ({ page, demo }) => {
  const priya = await demo.signInByApi('priya');
  await demo.openApp('tomas', '/bookings');
  await openTomorrowSlots(page, 'Committee room');
  await page.route('**/bookings', async (route) => {
    const { resourceId, startsAt, endsAt } = route.request().postDataJSON();
    await priya.callApi('POST', '/bookings', { resourceId, startsAt, endsAt });
    await route.continue();
  });

  await getSlot(page, '14:00').click();
  await page.getByRole('button', { name: /^Book / }).click();

  await expect(getVisibleText(page, 'Slot just taken')).toBeVisible();
  await expect(getSlot(page, '14:00, Taken')).toBeDisabled();
});

test('cancelling a booking frees its slot', async ({ page, demo }) => {
  const lena = await demo.openApp('lena', '/bookings');
  await page.getByRole('radio', { name: 'My bookings' }).click();
  await getVisibleText(page, 'Tomorrow · 10:00–11:00').click();

  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(getVisibleText(page, 'Cancelled')).toBeVisible();
  const { id } = await findResource(lena, 'Committee room');
  const { results } = await lena.callApi('GET', `/resources/${id}/slots?date=${getTomorrow()}`);
  expect(results.find(({ startsAt }) => startsAt.includes('T10:00')).isAvailable).toBe(true);
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('shows slots in the wall-clock time of the tenant', async ({ page, demo }) => {
    await demo.openApp('tomas', '/bookings');
    await openTomorrowSlots(page, 'Committee room');

    await expect(getSlot(page, '10:00, Taken')).toBeVisible();
    await expect(page.getByText('local time (Europe/London)')).toBeVisible();
  });
});
