import { signInToConsole } from '../support/console';
import { captureConsolePage } from '../support/consoleScreenshots';
import { test } from '../support/fixtures';

for (const colorScheme of ['light', 'dark']) {
  test(`organising pages, ${colorScheme}`, async ({ page, demo }) => {
    async function capturePage(heading, name) {
      await page.getByRole('heading', { name: heading, exact: true }).waitFor();
      await captureConsolePage(page, `${name}-${colorScheme}`);
    }
    const openLink = (name) => page.locator('#main').getByRole('link', { name }).first().click();

    await page.emulateMedia({ colorScheme });
    await signInToConsole(page, demo.emails.lena);
    await capturePage('Today', 'today');

    await openLink('Junior regatta consent');
    await capturePage('Junior regatta consent', 'audience');

    await openLink('Back');
    await openLink('Junior training');
    await capturePage('Junior training', 'event-page');

    await openLink('Cancel event');
    await capturePage('Cancel Junior training?', 'event-page-cancel');

    await openLink('Keep it');
    await page.getByLabel('More').click();
    await openLink('Duplicate');
    await capturePage('Duplicate Junior training', 'event-page-duplicate');

    await openLink('Back');
    await page.getByLabel('More').click();
    await openLink('Change last date');
    await capturePage('Last date of Junior training', 'event-page-series-end');

    await openLink('Back');
    await page.getByLabel('More').click();
    await openLink('Attendance by period');
    await page.getByLabel('Group').waitFor();
    await capturePage('Attendance', 'attendance-export');
  });
}
