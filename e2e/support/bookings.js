import { getVisibleText } from './fixtures';

/** Returns the day `dayOffset` days from today in the demo tenants' zone, as 'YYYY-MM-DD'. */
export function getTenantDay(dayOffset) {
  const date = new Date(new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/London' }));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

export async function findResource(member, resourceName) {
  const { results } = await member.callApi('GET', '/resources');
  return results.find(({ name }) => name === resourceName);
}

export function getSlot(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Selects `day` in the strip of the screen that is in front. */
export async function selectDay(page, day) {
  const dateOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' };
  const dayText = new Date(day).toLocaleDateString('en-GB', dateOptions);
  await page.getByRole('radio', { name: new RegExp(` ${dayText}`) }).click();
}

/** Starts from the list of resources. */
export async function openTomorrowSlots(page, resourceName) {
  await selectDay(page, getTenantDay(1));
  await getVisibleText(page, resourceName).click();
  await page.locator('#root').getByRole('checkbox').first().waitFor();
}
