import { getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';

test('event list', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  await getVisibleText(page, 'Sunrise sculling').waitFor();
  await captureStates(page, 'events', { apiPath: '/events', empty: { text: 'No events yet' } });
});

test('event detail', async ({ page, demo }) => {
  await demo.openApp('alex', '/events');
  await getVisibleText(page, 'Sunrise sculling').click();
  await captureScreen(page, 'event-open');
});
