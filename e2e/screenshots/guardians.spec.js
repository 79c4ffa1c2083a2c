import { API_URL } from '../support/addresses';
import { signInToConsole } from '../support/console';
import { captureConsolePage } from '../support/consoleScreenshots';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { enterCode } from '../support/signIn';

const MEMBERS_PATH = '/admin/tenants/membership/';

test('a form for each dependant', async ({ page, demo }) => {
  await demo.openApp('nina');
  await getVisibleText(page, 'For Maja').waitFor();
  await captureScreen(page, 'guardian-home');

  await getButton(page, 'Forms').click();
  await getButton(page, /Junior regatta consent/).click();
  await getButton(page, /Maja/).click();
  await page.getByLabel('Emergency phone number').fill('07700 900123');
  await page.getByRole('checkbox', { name: /can swim/ }).click();
  await captureScreen(page, 'guardian-form');

  await getButton(page, 'Submit').click();
  await page.getByText(/^Sent to /).waitFor();
  await captureScreen(page, 'guardian-submission');

  await getButton(page, 'Done').click();
  await page.getByText(/^Sent on /).waitFor();
  await captureScreen(page, 'guardian-form-members');
});

test('a dependant’s data', async ({ page, demo }) => {
  await demo.openApp('nina', '/settings/privacy');
  await getVisibleText(page, 'Maja Berg').waitFor();
  await captureScreen(page, 'guardian-privacy');

  await page.goto('/settings/delete-data');
  await getButton(page, /Maja Berg’s data/).click();
  await getButton(page, 'Request deletion').click();
  await getButton(page, 'Cancel deletion').waitFor();
  await captureScreen(page, 'guardian-deletion');
});

test('the name switches of dependants', async ({ page, demo }) => {
  await demo.openApp('nina', '/profile');
  await getVisibleText(page, 'Show Maja in Who’s going').scrollIntoViewIfNeeded();
  await captureScreen(page, 'guardian-name-switches');
});

test('dependants on the public deletion page', async ({ page, demo }) => {
  await page.goto(`${API_URL}/delete-data`);
  await page.getByLabel('E-mail address').fill(demo.emails.nina);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Six-digit code').waitFor();
  await enterCode(page, demo.emails.nina);
  await getButton(page, 'Continue').click();
  await page.getByRole('heading', { name: /Maja Berg/ }).waitFor();
  await captureScreen(page, 'public-deletion-dependants');
});

test('families in the console', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, MEMBERS_PATH);
  await page.getByRole('link', { name: 'Erik Berg' }).click();
  await page.getByRole('link', { name: 'Add a dependant' }).waitFor();
  await captureConsolePage(page, 'guardian');

  await page.getByRole('link', { name: 'Add a dependant' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Lina Berg');
  await captureConsolePage(page, 'dependant');

  await getButton(page, 'Save').click();
  await page.getByRole('link', { name: 'Lina Berg' }).first().waitFor();
  await page.goto(`${API_URL}${MEMBERS_PATH}?q=Berg`);
  await captureConsolePage(page, 'families');
});
