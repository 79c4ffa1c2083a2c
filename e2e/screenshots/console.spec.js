import { API_URL } from '../support/addresses';
import { CONSOLE_VIEWPORT, signInToConsole } from '../support/console';
import { captureConsolePage } from '../support/consoleScreenshots';
import { getButton, getVisibleText, test } from '../support/fixtures';
import { generateEmail, inviteToNewTenant } from '../support/signIn';

const MEMBERS_PATH = '/admin/tenants/membership/';

test.use({ viewport: CONSOLE_VIEWPORT, organisations: 'club choir' });

/** Takes the screenshot once the locator `content` is visible and the page's assets have loaded. */
async function capturePage(page, name, content) {
  await content.waitFor();
  await page.waitForLoadState('load');
  await page.screenshot({ path: `screenshots/console-${name}.png`, animations: 'disabled' });
}

test('console sign-in and settings', async ({ page, demo }) => {
  await page.goto(`${API_URL}/admin`);
  await capturePage(page, 'sign-in', page.getByLabel('E-mail address'));
  await signInToConsole(page, demo.emails.lena);
  await page.goto(`${API_URL}/admin/members/organisationsettings/`);
  await capturePage(page, 'settings', page.getByLabel('Colour'));
  await page.goto(`${API_URL}/admin/tenants/group/`);
  await capturePage(page, 'groups', page.getByRole('table'));
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`${API_URL}/admin/`);
  await page.getByRole('button', { name: 'Switch organisation' }).click();
  await capturePage(page, 'switch', getVisibleText(page, /Choir/).last());
});

test('console of a new organisation', async ({ page }) => {
  const email = generateEmail();
  await inviteToNewTenant(email, 'Canal Club');
  await signInToConsole(page, email);
  await page.getByRole('heading', { name: 'Get started' }).waitFor();
  await captureConsolePage(page, 'setup');
  await page.getByRole('link', { name: 'Events' }).click();
  await page.getByRole('heading', { name: 'No events here yet' }).waitFor();
  await captureConsolePage(page, 'empty-list');
});

test('console members', async ({ page, demo }) => {
  const memberLink = page.getByRole('link', { name: 'Alex Morgan' }).first();
  await signInToConsole(page, demo.emails.lena, `${MEMBERS_PATH}add/`);
  await capturePage(page, 'member-form', getButton(page, 'Save'));
  await page.goto(API_URL + MEMBERS_PATH);
  await capturePage(page, 'members', memberLink);
  await memberLink.click();
  await page.getByRole('link', { name: 'Delete' }).click();
  await capturePage(page, 'member-removal', page.getByRole('heading', { name: /\?$/, level: 2 }));
});

test('console as a leader', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.priya, '/admin/events/event/');
  await captureConsolePage(page, 'leader-events');
  await page.getByRole('link', { name: 'Add event' }).click();
  await page.getByLabel('Title').waitFor();
  await captureConsolePage(page, 'leader-event-form');
  await page.getByRole('link', { name: 'Groups' }).click();
  await page.getByRole('link', { name: 'Junior squad' }).click();
  await page.getByText('Maja Berg').waitFor();
  await captureConsolePage(page, 'leader-group');
});

test('invitation page', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`${API_URL}/invite?organisation=${demo.tenantIds.choir}#ABCD-EFGH-JKMN`);
  await capturePage(page, 'invite', page.getByRole('link', { name: 'Open the Foyer app' }));
});
