import { signInToConsole } from '../support/console';
import { getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';

const LONG_TITLE =
  'Collect the repaired riggers from the boatbuilder and bring them to the clubhouse';

test('task list', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await getVisibleText(page, 'Return the club radio').waitFor();
  await captureStates(page, 'tasks', {
    apiPath: '/agenda',
    empty: { text: 'Nothing coming up', body: { distantTasks: [], waitlistedEventCount: 0 } },
  });
});

test('task sheets', async ({ page, demo }) => {
  await demo.openApp('alex', '/tasks');
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByLabel('Title').fill(LONG_TITLE);
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureScreen(page, 'task-new');

  await page.getByRole('button', { name: 'Add task' }).click();
  await getVisibleText(page, 'Return the club radio').click();
  await captureScreen(page, 'task-edit');

  await page.getByRole('button', { name: 'Delete' }).click();
  await getVisibleText(page, 'Task deleted').waitFor();
  await captureScreen(page, 'task-deleted');

  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, 3000);
  await getVisibleText(page, '1 task further ahead').click();
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'tasks-distant');
});

test('task administration', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await signInToConsole(page, demo.emails.lena, '/admin/tasks/task/add/');
  await page.screenshot({ path: 'screenshots/admin-task.png', fullPage: true });
});
