import { API_URL } from './support/addresses';
import {
  findResource,
  getSlot,
  getTenantDay,
  openTomorrowSlots,
  selectDay,
} from './support/bookings';
import { CONSOLE_VIEWPORT, signInToConsole } from './support/console';
import { expect, getButton, getVisibleText, test } from './support/fixtures';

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

test('books the range between two slots as one booking', async ({ page, demo }) => {
  await demo.openApp('tomas', '/bookings');
  await openTomorrowSlots(page, 'Committee room');

  await getSlot(page, '14:00').click();
  await getSlot(page, '16:00').click();
  await page.getByRole('button', { name: /^Book \w+ 14:00–17:00$/ }).click();
  await expect(getVisibleText(page, 'Confirmed')).toBeVisible();
  await page.goBack();
  await page.getByRole('radio', { name: 'My bookings' }).click();

  await expect(getVisibleText(page, 'Tomorrow · 14:00–17:00')).toBeVisible();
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
  const { results } = await lena.callApi('GET', `/resources/${id}/slots?date=${getTenantDay(1)}`);
  expect(results.find(({ startsAt }) => startsAt.includes('T10:00')).isAvailable).toBe(true);
});

test('a room closed at weekends and for a holiday has no slot then', async ({ page, demo }) => {
  const nextDays = [1, 2, 3, 4, 5, 6, 7].map(getTenantDay);
  const [sunday, wednesday] = [0, 3].map((weekday) =>
    nextDays.find((day) => new Date(day).getUTCDay() === weekday),
  );
  await page.setViewportSize(CONSOLE_VIEWPORT);
  await signInToConsole(page, demo.emails.lena, '/admin/bookings/resource/add/');
  await page.getByLabel('Name').fill('Attic');
  await page.getByLabel('Closed on Saturday').check();
  await page.getByLabel('Closed on Sunday').check();
  await getButton(page, 'Save').click();
  await page.getByText('added successfully').waitFor();
  await page.goto(`${API_URL}/admin/bookings/closure/add/`);
  await page.locator('select[name=resource]').selectOption('Attic');
  await page.getByLabel('Reason').fill('bank holiday');
  await page.getByLabel('First day').fill(wednesday);
  await page.getByLabel('Last day').fill(wednesday);
  await getButton(page, 'Save').click();
  await page.getByText('added successfully').waitFor();
  const member = await demo.openApp('tomas', '/bookings');
  const { id: resourceId } = await findResource(member, 'Attic');

  for (const [day, expectedText] of [
    [sunday, 'Closed'],
    [wednesday, 'Closed: bank holiday'],
  ]) {
    await selectDay(page, day);
    await getButton(page, new RegExp(`Attic ${expectedText}`)).click();
    await getButton(page, 'Choose a time').waitFor();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await expect(getSlot(page, '12:00')).toBeHidden();
    const body = { resourceId, startsAt: `${day}T12:00:00Z`, endsAt: `${day}T13:00:00Z` };
    await expect(member.callApi('POST', '/bookings', body)).rejects.toThrow(/slot_invalid/);
    await page.goBack();
  }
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
