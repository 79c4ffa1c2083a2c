import { openChallenge } from '../support/challenges';
import { getButton, getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const LONG_TITLE =
  'The great winter walking challenge for rowers, coaches, coxes and their families';

test('challenge list', async ({ page, demo }) => {
  await demo.openApp('alex', '/challenges');
  await getVisibleText(page, 'Plank club').waitFor();
  await captureStates(page, 'challenges', {
    apiPath: '/challenges',
    empty: { text: 'No challenges yet' },
  });
});

test('challenge detail', async ({ page, demo }) => {
  const { apiPath } = await openChallenge(page, demo, 'alex', 'Thirty-day step-up');
  await captureStates(page, 'challenge', { apiPath });
  await captureWithRoute(page, 'challenge-long-title', {
    apiPath,
    handleRoute: transformResponse((body) => ({ ...body, title: LONG_TITLE, total: 1284210 })),
    readyLocator: getVisibleText(page, LONG_TITLE),
  });
});

test('leaderboard', async ({ page, demo }) => {
  const { apiPath } = await openChallenge(page, demo, 'alex', 'Thirty-day step-up');
  await getButton(page, 'See all 10').click();
  await page.getByRole('group', { name: /^9th/ }).first().waitFor();
  await captureStates(page, 'leaderboard', { apiPath: `${apiPath}/leaderboard` });
});

test('health sync', async ({ page, demo }) => {
  await openChallenge(page, demo, 'alex', 'Thirty-day step-up', { isPermissionDenied: true });
  await getButton(page, 'Sync from Health Connect').click();
  await captureScreen(page, 'health-sync-sheet');
  await getButton(page, 'Disconnect and delete synced data').click();
  await captureScreen(page, 'health-disconnect-sheet');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Allow and sync').click();
  await getVisibleText(page, 'Sync off – enter manually').waitFor();
  await captureScreen(page, 'health-sync-denied');
});

test('joining', async ({ page, demo }) => {
  await openChallenge(page, demo, 'alex', 'Source to sea', { status: 'not_installed' });
  await captureScreen(page, 'challenge-open');
  await getButton(page, 'Join').click();
  await captureScreen(page, 'challenge-join-sheet');
  await getButton(page, 'Join the challenge').click();
  await getVisibleText(page, 'Nothing logged yet').waitFor();
  await captureScreen(page, 'challenge-joined');
  await getButton(page, 'Sync from Health Connect').click();
  await captureScreen(page, 'health-install-sheet');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Leave challenge').click();
  await captureScreen(page, 'challenge-leave-sheet');
});

test('finished challenge', async ({ page, demo }) => {
  await openChallenge(page, demo, 'alex', 'Training camp week');
  await captureScreen(page, 'challenge-finished');
});

test('manual entries', async ({ page, demo }) => {
  await openChallenge(page, demo, 'priya', 'Source to sea');
  await getButton(page, 'Sync from Health Connect').click();
  await captureScreen(page, 'health-sync-sheet-manual-days');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Add an entry').click();
  await page.getByLabel('Distance (mi)').fill('900');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'challenge-entry-sheet');
  await page.getByLabel('Distance (mi)').fill('9');
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'Today').waitFor();
  await getVisibleText(page, 'Leave challenge').scrollIntoViewIfNeeded();
  await captureScreen(page, 'challenge-daily-log');
  await getVisibleText(page, 'Yesterday').click();
  await captureScreen(page, 'challenge-correction-sheet');
});

test('health data', async ({ page, demo }) => {
  await demo.openApp('alex', '/settings/health-data');
  await getVisibleText(page, 'Thirty-day step-up').waitFor();
  await captureStates(page, 'health-data', {
    apiPath: '/me/health-data',
    empty: { text: 'Nothing synced' },
  });
});

test('health rationale', async ({ page }) => {
  await page.goto('/health-rationale');
  await getVisibleText(page, 'Only when you ask').waitFor();
  await captureScreen(page, 'health-rationale');
});
