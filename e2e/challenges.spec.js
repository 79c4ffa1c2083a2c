import { openChallenge } from './support/challenges';
import { dismissSheet, expect, getButton, getVisibleText, test } from './support/fixtures';

const STEPS_CHALLENGE = 'Thirty-day step-up';
const SHEET_BOTTOM_PADDING = 16;

/** Records `stepCount` at 00:30 today in the phone's zone, and returns that day. */
function recordSteps(page, stepCount) {
  return page.evaluate((value) => {
    window.foyerDev.services.healthSource.addSample('steps', value, new Date().setHours(0, 30));
    return new Date().toLocaleDateString('sv-SE');
  }, stepCount);
}

async function syncSteps(page) {
  await getButton(page, 'Sync from Health Connect').click();
  await Promise.all([page.waitForResponse('**/sync'), getButton(page, 'Allow and sync').click()]);
  await expect(page.getByRole('dialog')).toBeHidden();
}

function getOwnRow(page, total) {
  return page.getByRole('group', { name: `You, ${total.toLocaleString('en-GB')} ` });
}

test('acceptance 9: a synced entry reaches the leaderboard, and disconnecting removes it', async ({
  page,
  demo,
}) => {
  const { fetchChallenge } = await openChallenge(page, demo, 'lena', STEPS_CHALLENGE);
  await getButton(page, 'Join').click();
  await getButton(page, 'Join the challenge').click();
  const day = await recordSteps(page, 5200);

  await syncSteps(page);

  await expect(getOwnRow(page, 5200)).toBeVisible();
  expect((await fetchChallenge()).participation.entries).toEqual([
    { day, value: 5200, source: 'health_connect' },
  ]);

  await getButton(page, 'Sync from Health Connect').click();
  await getButton(page, 'Disconnect and delete synced data').click();
  await getButton(page, 'Disconnect and delete').click();

  await expect(getOwnRow(page, 0)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await fetchChallenge()).participation.entries).toEqual([]);
});

test('syncing an aggregate of 5,200 twice counts it once', async ({ page, demo }) => {
  const { fetchChallenge } = await openChallenge(page, demo, 'alex', STEPS_CHALLENGE);
  const { total: initialTotal } = await fetchChallenge();
  await recordSteps(page, 5200);

  await syncSteps(page);
  await syncSteps(page);

  expect((await fetchChallenge()).total).toBe(initialTotal + 5200);
});

test.describe('on a phone in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('800 steps at 00:30 count for that day, not the one before', async ({ page, demo }) => {
    const { fetchChallenge } = await openChallenge(page, demo, 'alex', STEPS_CHALLENGE);
    const initialEntries = (await fetchChallenge()).participation.entries;
    const day = await recordSteps(page, 800);

    await syncSteps(page);

    expect((await fetchChallenge()).participation.entries).toEqual([
      { day, value: 800, source: 'health_connect' },
      ...initialEntries,
    ]);
  });
});

test('stores a distance entered in miles as metres', async ({ page, demo }) => {
  const { fetchChallenge } = await openChallenge(page, demo, 'priya', 'Source to sea');

  await getButton(page, 'Add an entry').click();
  await page.getByLabel('Distance (mi)').fill('2.5');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '2.5 mi')).toBeVisible();
  expect((await fetchChallenge()).participation.entries[0].value).toBe(4023);
});

test('a dismissed entry sheet keeps the typed amount', async ({ page, demo }) => {
  await openChallenge(page, demo, 'priya', 'Source to sea');
  await getButton(page, 'Add an entry').click();
  await page.getByLabel('Distance (mi)').fill('2.5');

  await dismissSheet(page);
  await getButton(page, 'Add an entry').click();

  await expect(page.getByLabel('Distance (mi)')).toHaveValue('2.5');
});

test('the correction sheet ends at the bottom of a small screen', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openChallenge(page, demo, 'priya', 'Source to sea');

  await getVisibleText(page, 'Yesterday').click();

  const measureBottomGap = (content) => window.innerHeight - content.getBoundingClientRect().bottom;
  await expect
    .poll(() => page.getByRole('dialog').evaluate(measureBottomGap))
    .toBeCloseTo(SHEET_BOTTOM_PADDING, 0);
});

test('a denied permission turns sync off and permits a manual entry', async ({ page, demo }) => {
  await openChallenge(page, demo, 'alex', STEPS_CHALLENGE, { isPermissionDenied: true });

  await syncSteps(page);

  await expect(getVisibleText(page, 'Sync off – enter manually')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add an entry' })).toBeVisible();
});

test('the rationale screen opens signed out and leads back to sign-in', async ({ page }) => {
  await page.goto('/health-rationale');
  await expect(getVisibleText(page, 'Only when you ask')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page).toHaveURL(/sign-in/);
});
