import { API_URL } from './addresses';
import { readSignInCode } from '../../dev/demoSignIn';

const DAY_MS = 24 * 60 * 60 * 1000;

export const CONSOLE_VIEWPORT = { width: 1360, height: 900 };

/** Signs in to the administration console and opens `path`, such as `/admin/events/event/`. */
export async function signInToConsole(page, email, path = '/admin/') {
  await page.goto(API_URL + path);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(API_URL, email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL(API_URL + path);
}

export async function uploadMemberList(page, buffer) {
  const file = { name: 'members.csv', mimeType: 'text/csv', buffer };
  await page.locator('input[type=file]').setInputFiles(file);
  await page.getByRole('button', { name: 'Preview' }).click();
}

/** Switches off the demo club's module labelled `moduleLabel`, as its administrator. */
export async function disableModule(page, demo, moduleLabel) {
  const settingsPath = `/admin/members/organisationsettings/${demo.tenantIds.club}/change/`;
  await signInToConsole(page, demo.emails.lena, settingsPath);
  await page.getByRole('checkbox', { name: moduleLabel }).uncheck();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Your settings are saved.').waitFor();
}

export function formatFutureDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

export async function openSetupStep(page, name) {
  await page.goto(`${API_URL}/admin`);
  await page.getByRole('link', { name }).click();
}

export function saveForm(page) {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}

export async function fillEventForm(page) {
  await openSetupStep(page, 'Publish an event');
  await page.getByLabel('Title').fill('Club night');
  await page.locator('[name=starts_at_0]').fill(formatFutureDate(3));
  await page.locator('[name=starts_at_1]').fill('19:00');
  await page.locator('[name=ends_at_0]').fill(formatFutureDate(3));
  await page.locator('[name=ends_at_1]').fill('21:00');
}
