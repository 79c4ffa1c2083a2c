import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import { listMail } from '../../dev/demoSignIn';

/** Returns the latest e-mail to `address` whose subject or body contains `text`, once it is sent. */
export async function waitForMail(address, text) {
  async function findMail() {
    const messages = await listMail(API_URL, address);
    return messages.find(({ subject, body }) => subject.includes(text) || body.includes(text));
  }

  await expect.poll(findMail).toBeDefined();
  return findMail();
}
