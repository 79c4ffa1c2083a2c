import { signInToConsole } from '../support/console';
import { getVisibleText, test } from '../support/fixtures';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  transformResponse,
} from '../support/screenshots';

const CANCELLED_MEETING = {
  title: 'Extraordinary general meeting on the boathouse lease and the new flood insurance',
  agendaItems: [],
  isCancelled: true,
  isReplyOpen: false,
};

test('meeting list', async ({ page, demo }) => {
  await demo.openApp('alex', '/meetings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await getVisibleText(page, 'Water safety review').waitFor();
  await captureScreen(page, 'meetings-past');

  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await captureStates(page, 'meetings', {
    apiPath: '/meetings',
    empty: { text: 'No meetings planned' },
  });
});

test('meeting detail', async ({ page, demo }) => {
  await demo.openApp('alex', '/meetings');
  await getVisibleText(page, 'Committee meeting').click();
  await getVisibleText(page, 'Book the marquee').waitFor();
  await captureScreen(page, 'meeting');

  // Home caches a confirmed meeting, so only an unanswered one can show loading and error.
  await page.getByRole('button', { name: 'Back' }).click();
  await getVisibleText(page, 'Regatta volunteers’ briefing').click();
  await getVisibleText(page, 'Print the marshal maps').waitFor();
  const apiPath = new URL(page.url()).pathname;
  await captureStates(page, 'meeting-unanswered', { apiPath });
  await captureWithRoute(page, 'meeting-cancelled', {
    apiPath,
    handleRoute: transformResponse((meeting) => ({ ...meeting, ...CANCELLED_MEETING })),
    readyLocator: getVisibleText(page, 'This meeting is cancelled'),
  });
});

test('meeting administration', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await signInToConsole(page, demo.emails.lena, '/admin/meetings/meeting/');
  await page.getByRole('link', { name: 'Committee meeting' }).click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await page.getByText('Add agenda item').waitFor();
  await page.screenshot({ path: 'screenshots/admin-meeting.png', fullPage: true });
});
