import { randomUUID } from 'node:crypto';

import { API_URL, APP_URL } from './addresses';
import { waitForMail } from './mail';
import { readSignInCode, requestJson } from '../../dev/demoSignIn';

export async function requestCode(page, identifier) {
  await page.getByLabel('E-mail address or invite code').fill(identifier);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Six-digit code').waitFor();
}

export async function enterCode(page, email) {
  await page.getByLabel('Six-digit code').fill(await readSignInCode(API_URL, email));
}

/** Creates the organisation `name`, which invites `email` as its administrator. */
export async function inviteToNewTenant(email, name) {
  await requestJson(`${API_URL}/dev/tenants`, { body: { name, adminEmail: email } });
  await waitForMail(email, name);
}

export async function readInviteUrl(email) {
  const { body } = await waitForMail(email, '/invite?');
  return new URL(body.match(/\S+\/invite\?\S+/)[0]);
}

export function generateEmail() {
  return `${randomUUID()}@example.org`;
}

export async function signInFromInvitation(page, email) {
  const inviteUrl = await readInviteUrl(email);
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(inviteUrl.href);
  const appLink = await page.getByRole('link', { name: 'Open the Foyer app' }).getAttribute('href');
  await page.goto(appLink.replace('foyer://', `${APP_URL}/`));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await enterCode(page, email);
}
