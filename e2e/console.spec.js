import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { API_URL } from './support/addresses';
import {
  CONSOLE_VIEWPORT,
  fillEventForm,
  formatFutureDate,
  openSetupStep,
  saveForm,
  signInToConsole,
  uploadMemberList,
} from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';
import { generateEmail, inviteToNewTenant, signInFromInvitation } from './support/signIn';
import { listMail } from '../dev/demoSignIn';

test.use({ viewport: CONSOLE_VIEWPORT });

/** Returns 400 members as Excel on Windows saves them, with a title above the header. */
function buildMemberList(domain) {
  const rowers = Array.from({ length: 399 }, (_, index) => `Rower ${index};r${index}@${domain}`);
  const lines = ['Members;', ';', 'NAME;E-Mail', `Hana Müller; hana@${domain} `, ...rowers];
  return Buffer.from(lines.join('\r\n'), 'latin1');
}

async function saveSettings(page) {
  await openSetupStep(page, 'Open settings');
  await page.getByLabel('Colour').fill('#4338ca');
  await page.locator('select[name=time_zone]').selectOption('Europe/London');
  await saveForm(page);
}

async function previewMemberList(page) {
  await openSetupStep(page, 'Import members');
  await uploadMemberList(page, buildMemberList(`${randomUUID()}.example.org`));
  await page.getByLabel('Western European (Excel on Windows)').check();
  await page.getByRole('button', { name: 'Preview' }).click();
}

/** Invites one member, and returns their address once the invitation has arrived. */
async function inviteMember(page) {
  const email = generateEmail();
  await openSetupStep(page, 'Import members');
  await uploadMemberList(page, Buffer.from(`Name,Email\nHana Novak,${email}`));
  await page.getByRole('button', { name: 'Invite 1 member' }).click();
  await expect.poll(() => listMail(API_URL, email)).toHaveLength(1);
  return email;
}

test.beforeEach('sign in as the administrator of a new organisation', async ({ page }) => {
  const email = generateEmail();
  await inviteToNewTenant(email, 'Canal Club');
  await signInToConsole(page, email);
});

test('the colour and time zone are saved', async ({ page }) => {
  await saveSettings(page);

  await expect(page.getByText('Your settings are saved.')).toBeVisible();
});

test('the import preview decodes a list saved by Excel on Windows', async ({ page }) => {
  await previewMemberList(page);

  await expect(page.getByText('Hana Müller', { exact: true })).toBeVisible();
});

test('an import invites 400 members', async ({ page }) => {
  await previewMemberList(page);

  await page.getByRole('button', { name: 'Invite 400 members' }).click();

  await expect(page.getByText('Added 400 members.')).toBeVisible();
});

test('Resend mails the invitation again', async ({ page }) => {
  const email = await inviteMember(page);

  const memberRow = page.getByRole('row').filter({ hasText: email });
  await memberRow.getByRole('button', { name: 'Resend' }).click();

  await expect.poll(() => listMail(API_URL, email)).toHaveLength(2);
});

test('a weekly repeat publishes a season of events', async ({ page }) => {
  await fillEventForm(page);
  await page.getByLabel('Repeats').selectOption('Every week');
  await page.getByLabel('Repeat until').fill(formatFutureDate(3 + 29 * 7));

  await saveForm(page);

  await expect(page.getByText('Created a series of 30 dates.')).toBeVisible();
});

test('the link in an invitation signs the member in to the organisation', async ({ page }) => {
  const email = await inviteMember(page);

  await signInFromInvitation(page, email);

  await page.getByRole('tab', { name: 'Events' }).waitFor();
  await expect(getVisibleText(page, 'Canal Club')).toBeVisible();
});

test('a new member sees a published event at its local time', async ({ page }) => {
  await saveSettings(page);
  const email = await inviteMember(page);
  await fillEventForm(page);
  await saveForm(page);
  await signInFromInvitation(page, email);

  await page.getByRole('tab', { name: 'Events' }).click();

  await page.getByRole('button', { name: 'Attend: Club night' }).waitFor();
  await expect(getVisibleText(page, /19:00/).first()).toBeVisible();
});

test('Back after a save opens an empty form, which cannot publish the event again', async ({
  page,
}) => {
  await fillEventForm(page);
  await saveForm(page);
  await page.waitForURL('**/events/event/');

  // `page.goBack` would fail, because the page replaces itself before it has loaded.
  await Promise.all([page.waitForEvent('load'), page.evaluate('history.back()')]);

  await expect(page.getByLabel('Title')).toHaveValue('');
});

test('a form that is saved offline stays open, and saves once the network is back', async ({
  page,
  context,
}) => {
  await fillEventForm(page);
  await page.waitForLoadState('load');
  await context.setOffline(true);
  await getVisibleText(page, /You’re offline/).waitFor();
  await saveForm(page);

  await context.setOffline(false);
  await getVisibleText(page, /You’re offline/).waitFor({ state: 'hidden' });
  await saveForm(page);

  await expect(page.getByText('“Club night” was added')).toBeVisible();
});

test('a refused form scrolls to its first error', async ({ page }) => {
  await fillEventForm(page);
  await page.getByLabel('Capacity').fill('-1');

  await saveForm(page);

  await expect(page.getByText('Enter 0 or more.')).toBeInViewport();
});

test('a double click on an export requests it once', async ({ page }) => {
  await page.goto(`${API_URL}/admin/tenants/membership/`);
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.locator('summary', { hasText: 'Export' }).click();

  await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Export as CSV' }).dblclick({ delay: 60 }),
  ]);

  expect(requestUrls.filter((url) => url.includes('/export.csv'))).toHaveLength(1);
});
