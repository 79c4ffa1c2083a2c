import {
  dismissSheet,
  expect,
  getButton,
  getVisibleText,
  pressTab,
  test,
} from './support/fixtures';

test('a double tap on a row opens its screen once', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  // On a phone the row stays under the finger while the next screen slides in.
  await getVisibleText(page, 'Sunrise sculling').evaluate((row) => {
    row.click();
    row.click();
  });

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL('/events');
});

test('a tab keeps its view while another tab is open', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  await page.getByRole('radio', { name: 'Month' }).click();

  await pressTab(page, 'Tasks');
  await pressTab(page, 'Events');

  await expect(page.getByRole('radio', { name: 'Month' })).toBeChecked();
});

test('a press on the selected tab scrolls to the top', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  const firstEvent = getVisibleText(page, 'Winter erg session');
  await firstEvent.hover();
  await page.mouse.wheel(0, 500);
  await expect(firstEvent).not.toBeInViewport();

  await pressTab(page, 'Events');

  await expect(firstEvent).toBeInViewport();
});

test('an unknown link leads a member to Home', async ({ page, demo }) => {
  await demo.openApp('alex', '/unknown');

  await getButton(page, 'Go to Home').click();

  await expect(getVisibleText(page, 'Next up')).toBeVisible();
});

test('an unknown link leads to sign-in while signed out', async ({ page }) => {
  await page.goto('/unknown');

  await expect(page.getByLabel('E-mail address or invite code')).toBeVisible();
});

for (const [sheetName, path, buttonName, fieldLabel] of [
  ['new task', '/tasks', 'New task', 'Title'],
  ['name', '/profile', /^Alex Morgan/, 'Your name'],
]) {
  test(`the ${sheetName} sheet keeps typed text when it is dismissed`, async ({ page, demo }) => {
    await demo.openApp('alex', path);
    const field = page.getByRole('textbox', { name: fieldLabel });
    await getButton(page, buttonName).click();
    await field.fill('Unsaved text');

    await dismissSheet(page);
    await getButton(page, buttonName).click();

    await expect(field).toHaveValue('Unsaved text');
  });
}
