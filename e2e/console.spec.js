import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { API_URL, APP_URL } from './support/addresses';
import { CONSOLE_VIEWPORT, signInToConsole, uploadMemberList } from './support/console';
import { expect, getVisibleText, test } from './support/fixtures';
import { enterCode } from './support/signIn';
import { listMail, requestJson } from '../dev/demoSignIn';

const DAY_MS = 24 * 60 * 60 * 1000;

test.use({ viewport: CONSOLE_VIEWPORT });

function formatFutureDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 400 members as Excel on Windows saves them, with a title above the header. */
function buildMemberList(domain) {
  const rowers = Array.from({ length: 399 }, (_, index) => `Rower ${index};r${index}@${domain}`);
  const lines = ['Members;', ';', 'NAME;E-Mail', `Hana Müller; hana@${domain} `, ...rowers];
  return Buffer.from(lines.join('\r\n'), 'latin1');
}

test('a volunteer takes a new organisation to a member seeing its event', async ({ page }) => {
  const domain = `${randomUUID()}.example.org`;
  const volunteerEmail = `volunteer@${domain}`;
  const memberEmail = `hana@${domain}`;
  const openStep = async (name) => {
    await page.goto(`${API_URL}/admin`);
    await page.getByRole('link', { name }).click();
  };
  const saveForm = () => page.getByRole('button', { name: 'Save', exact: true }).click();

  await test.step('create the organisation and sign in', async () => {
    const body = { name: 'Canal Club', adminEmail: volunteerEmail };
    await requestJson(`${API_URL}/dev/tenants`, { body });
    await signInToConsole(page, volunteerEmail);
  });

  await test.step('set the colour and time zone', async () => {
    await openStep('Open settings');
    await page.getByLabel('Colour').fill('#4338ca');
    await page.locator('select[name=time_zone]').selectOption('Europe/London');
    await saveForm();
    await expect(page.getByText('was changed successfully')).toBeVisible();
  });

  await test.step('import 400 members', async () => {
    await openStep('Import members');
    await uploadMemberList(page, buildMemberList(domain));
    await page.getByLabel('Western European (Excel on Windows)').check();
    await page.getByRole('button', { name: 'Preview' }).click();
    await expect(page.getByRole('cell', { name: 'Hana Müller' })).toBeVisible();
    await page.getByRole('button', { name: 'Invite 400 members' }).click();
    await expect(page.getByText('Added 400 members.')).toBeVisible();
  });

  await test.step('resend one invitation', async () => {
    const memberRow = page.getByRole('row').filter({ hasText: memberEmail });
    await memberRow.getByRole('button', { name: 'Resend' }).click();
    await expect(page.getByText('Sending 1 invitation.')).toBeVisible();
  });

  await test.step('publish a season of events', async () => {
    await openStep('Publish an event');
    await page.getByLabel('Title').fill('Club night');
    await page.locator('[name=starts_at_0]').fill(formatFutureDate(3));
    await page.locator('[name=starts_at_1]').fill('19:00');
    await page.locator('[name=ends_at_0]').fill(formatFutureDate(3));
    await page.locator('[name=ends_at_1]').fill('21:00');
    await page.getByLabel('Repeat weekly until').fill(formatFutureDate(3 + 29 * 7));
    await saveForm();
    await expect(page.getByText('Created 30 weekly events.')).toBeVisible();
  });

  await test.step('the member follows the invitation and sees the event', async () => {
    const [invitation] = await listMail(API_URL, memberEmail);
    await page.setViewportSize({ width: 390, height: 844 });
    await page.goto(invitation.body.match(/http\S+\/invite\S+/)[0]);
    const appLink = await page.getByRole('link', { name: 'Open the app' }).getAttribute('href');
    await page.goto(appLink.replace('foyer://', `${APP_URL}/`));
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByLabel('Six-digit code').waitFor();
    await enterCode(page, memberEmail);
    await page.getByRole('tab', { name: 'Events' }).click();
    await expect(page.getByRole('button', { name: 'Attend: Club night' }).first()).toBeVisible();
    await expect(getVisibleText(page, /19:00/).first()).toBeVisible();
  });
});
