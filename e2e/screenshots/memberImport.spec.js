import { Buffer } from 'node:buffer';

import { CONSOLE_VIEWPORT, signInToConsole, uploadMemberList } from '../support/console';
import { captureConsolePage } from '../support/consoleScreenshots';
import { expect, test } from '../support/fixtures';

test.use({ viewport: CONSOLE_VIEWPORT });

/** Returns a list as Excel on Windows saves it. `memberEmail` belongs to an existing member. */
function buildMemberList(memberEmail) {
  const lines = [
    'Name;Email;Parent;Squad;Phone',
    'Bruno Lefèvre;bruno@example.org;;Coaches, Masters;07700 900123',
    'Lia Jäger;anna.jaeger@example.org;Anna Jäger;J14;07700 900456',
    'Ida Berg;berg@example.org;;J14;',
    'Nils Berg;berg@example.org;;J16;',
    `;${memberEmail};;Masters;`,
    'Carla Reyes;carla@example;;;',
  ];
  return Buffer.from(lines.join('\r\n'), 'latin1');
}

test('member import', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, '/admin/tenants/membership/import/');
  await captureConsolePage(page, 'import');
  await uploadMemberList(page, buildMemberList(demo.emails.alex));
  await page.getByLabel('Western European (Excel on Windows)').waitFor();
  await captureConsolePage(page, 'import-encoding');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByText('Is this a family?').waitFor();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await captureConsolePage(page, 'import-preview-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.reload();

  await page.getByLabel('Is berg@example.org a family’s address?').selectOption('guardian');
  await page.getByRole('textbox', { name: 'Parent’s name' }).fill('Eva Berg');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Guardian: Eva Berg')).toHaveCount(2);
  await page.getByLabel('Update their groups').check();
  await page
    .getByLabel(/Take 1 member out of/)
    .first()
    .check();
  await page.getByText(/^Out of/).waitFor();
  await page.getByLabel('Don’t send invitations yet').check();
  await captureConsolePage(page, 'import-preview');

  await page.getByRole('button', { name: 'Add 6 and update 1 member' }).click();
  await page.getByRole('button', { name: /Send \d+ waiting invitations/ }).waitFor();
  await captureConsolePage(page, 'import-done');
});
