import { getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';

test.use({ organisations: 'club choir' });

test('calendar feed', async ({ page, request, demo }) => {
  const alex = await demo.signInByApi('alex');
  await request.get((await alex.callApi('PUT', '/calendar-feed')).url);
  await demo.openApp('alex', '/settings/calendar');
  await getVisibleText(page, 'Turn off').click();
  await captureScreen(page, 'calendar-feed-turn-off');
  await getVisibleText(page, 'Cancel').click();
  await captureStates(page, 'calendar-feed', { apiPath: '/calendar-feed' });
});
