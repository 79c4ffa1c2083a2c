import { getButton, test } from '../support/fixtures';
import { captureScreen, captureWithRoute, transformResponse } from '../support/screenshots';

test('unknown link', async ({ page, demo }) => {
  await demo.openApp('alex', '/unknown');
  await getButton(page, 'Go to Home').waitFor();
  await captureScreen(page, 'not-found');
});

test.describe('a response that makes Home throw', () => {
  test.use({ expectedError: 'Cannot read properties of null' });

  test('crash', async ({ page, demo }) => {
    await demo.openApp('alex');
    await captureWithRoute(page, 'crash', {
      apiPath: '/home',
      handleRoute: transformResponse((home) => ({ ...home, badgeCounts: null })),
      readyLocator: getButton(page, 'Restart'),
    });
  });
});
