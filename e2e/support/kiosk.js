import { getButton, getVisibleText } from './fixtures';

/** Starts at an administrator's Visitors screen. Resolves with the `/kiosk-devices` response. */
export async function startKiosk(page) {
  await page.getByRole('switch', { name: 'Kiosk mode' }).click();
  await page.getByRole('button', { name: 'Turn on kiosk mode' }).click();
  await getVisibleText(page, 'Welcome.').waitFor();
  return page.evaluate(() => JSON.parse(localStorage.getItem('secure:kiosk')));
}

/** Starts at the kiosk's start screen. */
export async function fillArrivalForm(page, visitorName) {
  await getButton(page, 'I’m arriving').click();
  await page.getByLabel('Your name').fill(visitorName);
  await page.getByLabel('Who are you visiting?').fill('Ale');
  await page.getByRole('radio', { name: 'Alex Morgan' }).click();
}
