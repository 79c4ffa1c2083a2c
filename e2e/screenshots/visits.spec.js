import { getVisibleText, test } from '../support/fixtures';
import { captureScreen, captureStates } from '../support/screenshots';

const LONG_NAME =
  'Professor Maria-Magdalena Fernández de la Vega y Montgomery-Featherstonehaugh III';

test.use({ organisations: 'workplace' });

test('visit list', async ({ page, demo }) => {
  await demo.openApp('alex', '/visits');
  await getVisibleText(page, 'Sam Reed').waitFor();
  await captureStates(page, 'visits', {
    apiPath: '/visits',
    empty: { text: 'No visitors expected' },
  });
});

test('past visits and pre-registration', async ({ page, demo }) => {
  await demo.openApp('alex', '/visits');
  await getVisibleText(page, 'Past').click();
  await getVisibleText(page, 'Yuki Tanaka').waitFor();
  await captureScreen(page, 'visits-past');
  await getVisibleText(page, 'Add a guest').click();
  await captureScreen(page, 'visit-add');
  await page.getByLabel('Guest’s name').fill(LONG_NAME);
  await getVisibleText(page, 'Add guest').click();
  await getVisibleText(page, LONG_NAME).waitFor();
  await captureScreen(page, 'visits-long');
  await getVisibleText(page, LONG_NAME).click();
  await captureScreen(page, 'visit-long');
});

test('visit detail', async ({ page, demo }) => {
  await demo.openApp('alex', '/visits');
  await getVisibleText(page, 'Dev Patel').click();
  await captureScreen(page, 'visit-arrived');
  await getVisibleText(page, 'Mark as left').click();
  await getVisibleText(page, 'Left').waitFor();
  await captureStates(page, 'visit-left', { apiPath: new URL(page.url()).pathname });
  await page.goto('/visits');
  await getVisibleText(page, 'Sam Reed').click();
  await captureScreen(page, 'visit-expected');
  await getVisibleText(page, 'Cancel visit').click();
  await captureScreen(page, 'visit-cancel');
  await getVisibleText(page, 'Keep visit').click();
  await getVisibleText(page, 'Edit visit').click();
  await captureScreen(page, 'visit-edit');
});
