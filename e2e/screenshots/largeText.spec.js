import { findEvent } from '../support/events';
import { getVisibleText, test } from '../support/fixtures';
import { openScreen } from '../support/screens';
import { saveScreenshot } from '../support/screenshots';

const FONT_SCALE = 2;

// Shows the rows that are below the fold in captureScreen's large-text variant.
test.use({ viewport: { width: 390, height: 844 * FONT_SCALE } });

test('main screens with text at 200%', async ({ page, demo }) => {
  const event = await findEvent(await demo.openApp('alex'), 'Squad training');
  await getVisibleText(page, 'Next up').waitFor();
  await page.evaluate((fontScale) => window.foyerDev.simulateFontScale(fontScale), FONT_SCALE);

  for (const { name, path, text } of [
    { name: 'home', path: '/', text: 'Next up' },
    { name: 'events', path: '/events', text: 'Capsize drill' },
    { name: 'tasks', path: '/tasks', text: 'Return the club radio' },
    { name: 'profile', path: '/profile', text: 'Sign out' },
    { name: 'notifications', path: '/notifications', text: '3 unread' },
    { name: 'event', path: `/events/${event.id}`, text: 'Cox the four' },
  ]) {
    await openScreen(page, path);
    await getVisibleText(page, text).first().waitFor();
    await saveScreenshot(page, `${name}.large-text-tall`);
  }
});
