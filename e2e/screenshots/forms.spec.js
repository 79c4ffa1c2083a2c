import { API_URL } from '../support/addresses';
import { signInToConsole } from '../support/console';
import { captureConsolePage } from '../support/consoleScreenshots';
import { getButton, getVisibleText, setConnected, test } from '../support/fixtures';
import {
  fillDamageReport,
  fillExpenseClaim,
  getConsoleSubmissionPath,
  openForm,
  openReturnedClaim,
  SUBMIT_URL,
  UPLOAD_URL,
} from '../support/forms';
import {
  captureScreen,
  captureStates,
  captureWithRoute,
  failWithServerError,
  transformResponse,
} from '../support/screenshots';

const LONG_TITLE =
  'Application for overnight racking of a privately owned single scull this winter?';

function getPathname(page) {
  return new URL(page.url()).pathname;
}

test('form list', async ({ page, demo }) => {
  await demo.openApp('alex', '/forms');
  await getVisibleText(page, 'Damage report').waitFor();
  await captureStates(page, 'forms', { apiPath: '/forms', empty: { text: 'No forms yet' } });
  await captureWithRoute(page, 'forms-long-title', {
    apiPath: '/forms',
    handleRoute: transformResponse(({ results: [first, ...others] }) => ({
      results: [{ ...first, title: LONG_TITLE }, ...others],
      next: null,
    })),
    readyLocator: getVisibleText(page, LONG_TITLE),
  });
});

test('form states', async ({ page, demo }) => {
  await openForm(page, demo, 'Safety incident report');
  await captureStates(page, 'form', { apiPath: getPathname(page) });
});

test('form for a family', async ({ page, demo }) => {
  await demo.openApp('nina', '/forms');
  await getVisibleText(page, 'Junior regatta consent').click();
  await getVisibleText(page, 'Who is it for?').waitFor();
  await captureScreen(page, 'form-family');
  await getVisibleText(page, 'Not sent yet').first().click();
  await getButton(page, 'Submit').waitFor();
  await captureScreen(page, 'form-dependant');
});

test('form editing', async ({ page, demo }) => {
  await openForm(page, demo, 'Damage report');
  await fillDamageReport(page);
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'form-flagged');
  await page.evaluate(() => window.foyerDev.services.mediaPicker.setCameraDenied(true));
  await getButton(page, 'Take photo: Photo of the damage').click();
  await captureScreen(page, 'form-camera-denied');
  await getButton(page, 'Discard draft').click();
  await captureScreen(page, 'form-discard');
  await captureWithRoute(page, 'form-changed', {
    apiPath: getPathname(page),
    handleRoute: transformResponse(({ fields: [boat, , usable], ...form }) => ({
      ...form,
      title: LONG_TITLE,
      version: 'changed',
      fields: [boat, { ...usable, options: ['Yes', 'After a repair'] }],
    })),
    readyLocator: getVisibleText(page, 'This form has changed'),
  });
});

test('form sending', async ({ page, demo }) => {
  await openForm(page, demo, 'Expense claim', 'alex');
  await fillExpenseClaim(page);
  await page.getByRole('button', { name: 'Remove icon.png' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-attachments');
  await page.route(UPLOAD_URL, () => {});
  await page.route(UPLOAD_URL, (route) => route.continue(), { times: 1 });
  await getButton(page, 'Submit').click();
  await page.getByText(/^47 KB of/).waitFor();
  await captureScreen(page, 'submission-uploading');
  await setConnected(page, false);
  await captureScreen(page, 'submission-waiting');
  await page.unroute(UPLOAD_URL);
  await page.route(SUBMIT_URL, failWithServerError);
  await setConnected(page, true);
  await getVisibleText(page, 'Failed').waitFor();
  await captureScreen(page, 'submission-failed');
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'Kit order').click();
  await getVisibleText(page, 'Hoodie').click();
  await getButton(page, 'Back').click();
  await getVisibleText(page, 'My submissions').click();
  await captureScreen(page, 'submissions');
  await page.goto('/profile');
  await getVisibleText(page, 'Sign out').click();
  await captureScreen(page, 'sign-out-with-drafts');
});

test('submission states', async ({ page, demo }) => {
  await demo.openApp('alex', '/forms');
  await getVisibleText(page, 'My submissions').click();
  await getVisibleText(page, 'Damage report').click();
  await page.getByRole('button', { name: 'Share Bow.jpg' }).waitFor();
  await captureStates(page, 'submission', { apiPath: getPathname(page).replace('/forms', '') });
});

test('no submissions', async ({ page, demo }) => {
  await demo.openApp('tomas', '/forms');
  await getVisibleText(page, 'My submissions').click();
  await getVisibleText(page, 'Nothing sent yet').waitFor();
  await captureScreen(page, 'submissions-empty');
});

test.describe('decisions', () => {
  test.use({ organisations: 'workplace' });

  test('question formats', async ({ page, demo }) => {
    await openForm(page, demo, 'Equipment request', 'alex');
    await page.getByRole('checkbox', { name: 'Monitor' }).click();
    await page.getByRole('checkbox', { name: 'Headset' }).click();
    await captureScreen(page, 'form-formats');
  });

  for (const [decision, label, decisionNote] of [
    ['approved', 'Approved', ''],
    ['declined', 'Declined', 'This was already paid with last month’s claim.'],
  ]) {
    test(`${decision} submission`, async ({ page, demo }) => {
      await openReturnedClaim(page, demo);
      await captureWithRoute(page, `submission-${decision}`, {
        apiPath: getPathname(page).replace('/forms', ''),
        handleRoute: transformResponse((body) => ({ ...body, decision, decisionNote })),
        readyLocator: getVisibleText(page, label),
      });
    });
  }

  test('correction', async ({ page, demo }) => {
    await openReturnedClaim(page, demo);
    await captureScreen(page, 'submission-sent-back');
    await getButton(page, 'Correct and send again').click();
    await getButton(page, 'Send again').waitFor();
    await captureScreen(page, 'form-correction');
    await getButton(page, 'Send again').click();
    await getVisibleText(page, 'Version 1').waitFor();
    await captureScreen(page, 'submission-pending');
    await getVisibleText(page, 'Version 1').click();
    await getVisibleText(page, 'Sent back').evaluate((element) =>
      element.scrollIntoView({ block: 'center' }),
    );
    await captureScreen(page, 'submission-earlier-version');

    await signInToConsole(page, demo.emails.alex, getConsoleSubmissionPath(page));
    await page.locator('summary', { hasText: 'Sent back' }).click();
    await captureConsolePage(page, 'submission');
    await page.goto(`${API_URL}/admin/forms/submission/`);
    await captureConsolePage(page, 'submissions');
    await page.goto(`${API_URL}/admin/forms/form/`);
    await page.getByRole('link', { name: 'Equipment request' }).click();
    await page.getByRole('link', { name: 'Edit' }).click();
    await page.getByText('Add another Question').waitFor();
    await captureConsolePage(page, 'form');
  });
});
