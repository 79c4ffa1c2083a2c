import { Buffer } from 'node:buffer';

import { API_URL } from '../support/addresses';
import { CONSOLE_VIEWPORT, signInToConsole, uploadMemberList } from '../support/console';
import { test } from '../support/fixtures';

const MEMBERS_PATH = '/admin/tenants/membership/';
const MEMBER_LIST = [
  'Name;Email;Groups;Phone',
  'Anna Jäger;anna.jaeger@example.org;Juniors;',
  'Bruno Lefèvre;bruno@example.org;Coaches, Juniors;',
  'Carla Reyes;carla@example;;',
].join('\n');

test.use({ viewport: CONSOLE_VIEWPORT, organisations: 'club choir' });

async function capturePage(page, name, path) {
  if (path) await page.goto(API_URL + path);
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: `screenshots/console-${name}.png`, animations: 'disabled' });
}

test('console sign-in, start page and settings', async ({ page, demo }) => {
  await capturePage(page, 'sign-in', '/admin');
  await signInToConsole(page, demo.emails.lena);
  await capturePage(page, 'start');
  await capturePage(page, 'settings', '/admin/members/organisationsettings/');
  await capturePage(page, 'groups', '/admin/tenants/group/');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(`${API_URL}/admin/`);
  await page.getByRole('button', { name: 'Switch organisation' }).click();
  await capturePage(page, 'switch');
});

test('console members and import', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, `${MEMBERS_PATH}add/`);
  await capturePage(page, 'member-form');
  await capturePage(page, 'import', `${MEMBERS_PATH}import/`);
  await uploadMemberList(page, Buffer.from(MEMBER_LIST, 'latin1'));
  await capturePage(page, 'import-encoding');
  await page.getByRole('button', { name: 'Preview' }).click();
  await capturePage(page, 'import-preview');
  await page.getByRole('button', { name: 'Invite 2 members' }).click();
  await capturePage(page, 'members');
  await page.getByRole('link', { name: 'Anna Jäger' }).click();
  await page.getByRole('link', { name: 'Delete' }).click();
  await capturePage(page, 'member-removal');
});

test('invitation page', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await capturePage(page, 'invite', `/invite?organisation=${demo.tenantIds.choir}#ABCD-EFGH-JKMN`);
});
