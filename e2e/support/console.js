import { API_URL } from './addresses';
import { readSignInCode } from '../../dev/demoSignIn';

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
