import { CONSOLE_VIEWPORT, signInToConsole } from '../support/console';
import { test } from '../support/fixtures';

const VARIANTS = [
  { name: 'light', viewport: CONSOLE_VIEWPORT, colorScheme: 'light' },
  { name: 'dark', viewport: CONSOLE_VIEWPORT, colorScheme: 'dark' },
  { name: 'narrow', viewport: { width: 320, height: 1200 }, colorScheme: 'light' },
];

test('console editor', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena, '/admin/knowledge/article/');
  await page.getByRole('link', { name: 'Travel policy' }).click();
  await page.waitForURL('**/change/');
  for (const { name, viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.reload();
    await page.getByRole('cell', { name: 'Towing' }).click();
    await page.screenshot({
      path: `screenshots/console-editor.${name}.png`,
      animations: 'disabled',
    });
  }
});
