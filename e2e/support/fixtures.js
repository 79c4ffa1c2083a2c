import { test as base, expect } from '@playwright/test';

import { API_URL } from './addresses';
import { obtainTokens, requestJson } from '../../dev/demoSignIn';

function isScriptWarning(message) {
  // Chromium's own messages, such as the one for a refused request, have no arguments.
  return ['warning', 'error'].includes(message.type()) && message.args().length > 0;
}

function isPolicyViolation(message) {
  return message.text().includes('Content Security Policy');
}

async function createMember(email, tenantId) {
  const tokens = await obtainTokens(API_URL, email);
  const headers = { Authorization: `Bearer ${tokens.accessToken}`, 'X-Tenant-Id': tenantId };
  const callApi = (method, path, body) => requestJson(API_URL + path, { method, headers, body });
  return { email, tenantId, tokens, callApi };
}

/** Stores the member's session before the first page load, as an earlier launch would have. */
async function storeSession(page, { tokens, tenantId, callApi }) {
  const session = { account: await callApi('GET', '/me'), activeTenantId: tenantId };
  await page.addInitScript(
    (values) => {
      if (window !== window.top) return;
      const marker = `seeded:${values.tokens.refreshToken}`;
      if (localStorage.getItem(marker)) return;
      localStorage.setItem(marker, 'true');
      localStorage.setItem('secure:tokens', JSON.stringify(values.tokens));
      localStorage.setItem('cache:session', JSON.stringify(values.session));
    },
    { tokens, session },
  );
}

export const test = base.extend({
  /** The demo organisations to seed. Override with `test.use({ organisations: 'club choir' })`. */
  organisations: ['club', { option: true }],

  /** Part of the message of an error that the test causes on purpose. */
  expectedError: [null, { option: true }],

  /** A private copy of the demo data. `accountKey` is a key in dev/accounts.json. */
  async demo({ page, organisations }, provideFixture) {
    const organisationKeys = organisations.split(' ');
    const { emails, tenantIds } = await requestJson(`${API_URL}/dev/demo-copies`, {
      body: { organisationKeys },
    });
    const signInByApi = (accountKey, organisationKey = organisationKeys[0]) =>
      createMember(emails[accountKey], tenantIds[organisationKey]);

    async function openApp(accountKey, path = '/', organisationKey = organisationKeys[0]) {
      const member = await signInByApi(accountKey, organisationKey);
      await storeSession(page, member);
      await page.goto(path);
      return member;
    }

    await provideFixture({ emails, tenantIds, signInByApi, openApp });
  },

  /** Fails the test on an uncaught error, a logged warning or error, and a blocked resource. */
  async page({ page, expectedError }, provideFixture) {
    const messages = [];
    page.on('pageerror', (error) => messages.push(error.message));
    page.on('console', (message) => {
      if (isScriptWarning(message) || isPolicyViolation(message)) messages.push(message.text());
    });
    await provideFixture(page);
    const isUnexpected = (message) => !expectedError || !message.includes(expectedError);
    expect(messages.filter(isUnexpected)).toEqual([]);
  },
});

export { expect };

/** Closes the open sheet with a tap on its backdrop. */
export async function dismissSheet(page) {
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 8, y: 4 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export function setConnected(page, isConnected) {
  return page.evaluate(
    (value) => window.foyerDev.services.networkMonitor.setConnected(value),
    isConnected,
  );
}

/** Locates text on the top screen only; screens below it in the stack stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Locates a button on the top screen. A string `name` must match exactly. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

/** Resolves once one value in the app's storage, where a restart finds it, has all of `texts`. */
export function waitForStoredText(page, ...texts) {
  return page.waitForFunction(
    (expectedTexts) =>
      Object.values(localStorage).some((value) =>
        expectedTexts.every((text) => value.includes(text)),
      ),
    texts,
  );
}

/** Resolves once Home's response is stored, in the cache that also has all of `texts`. */
export function waitForStoredHome(page, ...texts) {
  return waitForStoredText(page, 'badgeCounts', ...texts);
}

export function pressTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
