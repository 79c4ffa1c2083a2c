import { signInToConsole } from '../support/console';
import { getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  disableToastTimeout,
  failWithServerError,
} from '../support/screenshots';

const LONG_TITLE =
  'Collect the repaired riggers from the boatbuilder and bring them to the clubhouse';

test('task list', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await getVisibleText(page, 'Return the club radio').waitFor();
  await captureStates(page, 'tasks', {
    apiPath: '/agenda',
    empty: {
      text: 'Nothing coming up',
      body: { distantTasks: [], dueItems: [], waitlistedEventCount: 0 },
    },
  });
});

test.describe('a member of three organisations', () => {
  test.use({ organisations: 'club workplace choir' });

  test('all organisations', async ({ page, demo }) => {
    await demo.openApp('alex', '/tasks');
    await page.getByRole('radio', { name: 'All organisations' }).click();
    await getVisibleText(page, 'Full rehearsal').first().waitFor();
    await captureScreen(page, 'tasks-all');

    await page.mouse.move(195, 300);
    await page.mouse.wheel(0, 560);
    await captureScreen(page, 'tasks-all-later');

    let failingTenantId;
    await captureWithRoute(page, 'tasks-all-failure', {
      apiPath: '/agenda',
      handleRoute(route, request) {
        failingTenantId ??= request.headers()['x-tenant-id'];
        const shouldFail = request.headers()['x-tenant-id'] === failingTenantId;
        return shouldFail ? failWithServerError(route) : route.continue();
      },
      readyLocator: page.getByRole('button', { name: /We couldn’t load/ }),
    });
  });
});

test('reminders and clashes', async ({ page, demo }) => {
  const alex = await demo.openApp('alex', '/tasks');
  await getVisibleText(page, 'Enter the spring head race').click();
  await getVisibleText(page, 'Remind me').waitFor();
  await captureScreen(page, 'task-timed');

  const { results: entries } = await alex.callApi('GET', '/agenda');
  await page.goto(`/meetings/${entries.find(({ type }) => type === 'meeting').id}`);
  await getVisibleText(page, 'Remind me').waitFor();
  await captureScreen(page, 'meeting-reminder');

  const { results: resources } = await alex.callApi('GET', '/resources');
  const { id } = resources.find(({ name }) => name === 'Technique clinic');
  const date = entries.find(({ title }) => title === 'Winter erg session').startsAt.slice(0, 10);
  await page.goto(`/bookings/resources/${id}?date=${date}`);
  await page
    .getByRole('checkbox', { name: /You’re busy/ })
    .first()
    .click();
  await captureScreen(page, 'slots-clash');
});

test('task sheets', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('button', { name: 'Add task' }).click();
  await getVisibleText(page, 'Give your task a title.').waitFor();
  await captureScreen(page, 'task-untitled');

  await page.getByLabel('Title').fill(LONG_TITLE);
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'task-new');

  await page.getByRole('button', { name: 'Add task' }).click();
  await getVisibleText(page, 'Return the club radio').click();
  await captureScreen(page, 'task-edit');

  await disableToastTimeout(page);
  await page.getByRole('button', { name: 'Delete' }).click();
  await getVisibleText(page, 'Task deleted').waitFor();
  await captureScreen(page, 'task-deleted');
  await getVisibleText(page, 'Undo').click();

  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, 3000);
  await getVisibleText(page, '1 task further ahead').click();
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'tasks-distant');
});

test('task administration', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await signInToConsole(page, demo.emails.lena, '/admin/tasks/taskassignment/add/');
  await page.screenshot({ path: 'screenshots/admin-task.png', fullPage: true });
});
