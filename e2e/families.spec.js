import { Buffer } from 'node:buffer';

import { API_URL, APP_URL } from './support/addresses';
import {
  CONSOLE_VIEWPORT,
  fillEventForm,
  openSetupStep,
  saveForm,
  signInToConsole,
  uploadMemberList,
} from './support/console';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { generateEmail, inviteToNewTenant, signInFromInvitation } from './support/signIn';
import { listMail } from '../dev/demoSignIn';

const FIRST_NAMES = ['Lia', 'Nils'];

test.use({ viewport: CONSOLE_VIEWPORT });

async function importSiblings(page, parentEmail) {
  const lines = [
    'First name,Last name,Email,Parent name,Squad',
    `Lia,Berg,${parentEmail},Eva Berg,J14`,
    `Nils,Berg,${parentEmail},Eva Berg,J16`,
  ];
  await openSetupStep(page, 'Import members');
  await uploadMemberList(page, Buffer.from(lines.join('\n')));
  await page.getByRole('button', { name: 'Add 3 members' }).click();
  await expect.poll(() => listMail(API_URL, parentEmail)).toHaveLength(1);
}

async function saveForSquads(page) {
  await page.getByRole('checkbox', { name: 'J14' }).check();
  await page.getByRole('checkbox', { name: 'J16' }).check();
  await saveForm(page);
  await page.waitForURL((url) => !url.pathname.endsWith('/add/'));
}

async function fillConsentForm(page) {
  await page.goto(`${API_URL}/admin/forms/form/add/`);
  await page.getByLabel('Title').fill('Camp consent');
  await page.locator('[name=fields-0-label]').fill('Who may take part?');
}

async function sendConsent(page, firstName) {
  await getVisibleText(page, `${firstName} Berg`).click();
  await page.getByLabel('Who may take part?').fill(firstName);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Done').click();
}

function getListRows(page) {
  return page.locator('#result_list tbody tr');
}

test('the parent of imported siblings replies and consents for each', async ({ page }) => {
  test.slow();
  const [adminEmail, parentEmail] = [generateEmail(), generateEmail()];
  await inviteToNewTenant(adminEmail, 'Canal Club');
  await signInToConsole(page, adminEmail);
  await importSiblings(page, parentEmail);
  await fillEventForm(page);
  await saveForSquads(page);
  await fillConsentForm(page);
  await saveForSquads(page);

  await test.step('the parent is greeted by their own name', async () => {
    await signInFromInvitation(page, parentEmail);
    await expect(page.getByRole('heading', { name: /^Good \w+, Eva$/ })).toBeVisible();
  });

  await test.step('the parent replies for both children', async () => {
    await page.getByRole('tab', { name: 'Events' }).click();
    for (const name of FIRST_NAMES)
      await getButton(page, `Attend, for ${name}: Club night`).click();
    await expect(getVisibleText(page, /2 going/).first()).toBeVisible();
  });

  await test.step('the parent sends a form for each child', async () => {
    await page.goto(`${APP_URL}/forms`);
    await getVisibleText(page, 'Camp consent').click();
    for (const name of FIRST_NAMES) await sendConsent(page, name);
    await expect(getVisibleText(page, /^Sent on /)).toHaveCount(2);
  });

  await test.step('the console lists a reply and a submission per child', async () => {
    for (const path of ['/admin/events/rsvp/', '/admin/forms/submission/']) {
      await page.goto(API_URL + path);
      await expect(getListRows(page)).toHaveCount(2);
      for (const name of FIRST_NAMES) {
        await expect(getListRows(page).filter({ hasText: `${name} Berg` })).toHaveCount(1);
      }
    }
  });
});
