import { API_URL } from './support/addresses';
import { signInToConsole } from './support/console';
import { expect, test } from './support/fixtures';

// A title, a caption and the row's padding.
const MAX_ROW_HEIGHT = 66;
const MIN_TARGET_SIZE = 44;

test.use({ viewport: { width: 390, height: 844 } });

function getInput(page, name) {
  return page.locator(`[name=${name}]`);
}

async function fillDateTime(page, name, day, time) {
  await getInput(page, `${name}_0`).fill(day);
  await getInput(page, `${name}_1`).fill(time);
}

function readEnd(page) {
  return Promise.all(['ends_at_0', 'ends_at_1'].map((name) => getInput(page, name).inputValue()));
}

/** Runs in the browser. Compares each input's laid-out width with its intrinsic width. */
function listClippedInputNames(inputs) {
  const widths = inputs.map((input) => input.offsetWidth);
  for (const input of inputs) {
    input.style.minWidth = 'max-content';
  }
  return inputs.filter((input, index) => input.offsetWidth > widths[index]).map(({ name }) => name);
}

test('no row of any list takes more than two lines on a phone', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena);
  const links = page.locator('#nav-sidebar-apps a');

  for (const url of await links.evaluateAll((elements) => elements.map((link) => link.href))) {
    await page.goto(url);
    const rows = page.locator('#result_list tbody tr');
    const heights = await rows.evaluateAll((elements) => elements.map((row) => row.offsetHeight));
    expect(Math.max(0, ...heights), url).toBeLessThanOrEqual(MAX_ROW_HEIGHT);
  }
});

test('an action applies to every row that matches the search', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.lena);
  await page.goto(`${API_URL}/admin/tenants/membership/?q=Adeyemi`);
  await getInput(page, '_selected_action').first().check();
  await page.getByLabel('Select all 3').check();
  await page.getByLabel('What to do').selectOption('Add to group: Coaches');

  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Changed the groups of 3 members.')).toBeVisible();
});

test('an empty end is set to an hour after the start', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.priya, '/admin/events/event/add/');

  await fillDateTime(page, 'starts_at', '2040-07-04', '18:00');

  expect(await readEnd(page)).toEqual(['2040-07-04', '19:00']);
});

test('moving the start keeps the duration', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.priya, '/admin/events/event/add/');
  await fillDateTime(page, 'starts_at', '2040-07-04', '18:00');
  await fillDateTime(page, 'ends_at', '2040-07-04', '20:30');

  await fillDateTime(page, 'starts_at', '2040-07-06', '22:00');

  expect(await readEnd(page)).toEqual(['2040-07-07', '00:30']);
});

test('each button of the text editor has a 44-point target', async ({ page, demo }) => {
  await signInToConsole(page, demo.emails.priya, '/admin/news/post/add/');
  const buttons = page.locator('.prose-menubar__button:visible');
  await buttons.first().waitFor();

  const sizes = await buttons.evaluateAll((elements) =>
    elements.flatMap((button) => [button.offsetWidth, button.offsetHeight]),
  );

  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
});

test.describe('at 320 points', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const path of ['/admin/events/event/add/', '/admin/bookings/resource/add/']) {
    test(`no time field of ${path} is clipped`, async ({ page, demo }) => {
      await signInToConsole(page, demo.emails.lena, path);
      const timeInputs = page.locator('[type=time]:visible');
      await timeInputs.first().waitFor();

      expect(await timeInputs.evaluateAll(listClippedInputNames)).toEqual([]);
    });
  }
});
