import { API_URL } from './addresses';
import { listMail, readSignInCode, requestJson } from '../../dev/demoSignIn';

export async function requestCode(page, identifier) {
  await page.getByLabel('E-mail address or invite code').fill(identifier);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Six-digit code').waitFor();
}

export async function enterCode(page, email) {
  await page.getByLabel('Six-digit code').fill(await readSignInCode(API_URL, email));
}

/** Creates the organisation `name`, which invites `email` as its administrator. */
export function inviteToNewTenant(email, name) {
  return requestJson(`${API_URL}/dev/tenants`, { body: { name, adminEmail: email } });
}

export async function readInviteUrl(email) {
  const [{ body }] = await listMail(API_URL, email);
  return new URL(body.match(/\S+\/invite\?\S+/)[0]);
}
