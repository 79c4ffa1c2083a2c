import { getVisibleText } from './fixtures';

/** Returns tomorrow in the demo tenants' zone, as 'YYYY-MM-DD'. */
export function getTomorrow() {
  const date = new Date(new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/London' }));
  date.setUTCDate(date.getUTCDate() + 1);
  return date.toISOString().slice(0, 10);
}

export async function findResource(member, resourceName) {
  const { results } = await member.callApi('GET', '/resources');
  return results.find(({ name }) => name === resourceName);
}

export function getSlot(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

/** Starts from the list of resources. */
export async function openTomorrowSlots(page, resourceName) {
  const dateOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' };
  const dayText = new Date(getTomorrow()).toLocaleDateString('en-GB', dateOptions);
  await getVisibleText(page, resourceName).click();
  await page.getByRole('radio', { name: new RegExp(` ${dayText}`) }).click();
  await page.locator('#root').getByRole('checkbox').first().waitFor();
}
