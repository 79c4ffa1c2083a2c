import { API_URL } from './support/addresses';
import { signInToConsole } from './support/console';
import { expect, getButton, getVisibleText, setConnected, test } from './support/fixtures';
import {
  attachFile,
  buildDocument,
  fillDamageReport,
  fillExpenseClaim,
  getConsoleSubmissionPath,
  openForm,
  PHOTO_PATH,
  SUBMIT_URL,
  UPLOAD_URL,
} from './support/forms';

const EXPENSE_ANSWERS = {
  purpose: 'Rigger bolts',
  amount: 37.5,
  receipt: { name: 'Receipt Müller.pdf', sizeBytes: 48_000 },
  photo: { name: 'icon.jpg', mimeType: 'image/jpeg' },
};

async function listStoredAnswers({ callApi }) {
  const { results } = await callApi('GET', '/submissions');
  const requests = results.map(({ id }) => callApi('GET', `/submissions/${id}`));
  return (await Promise.all(requests)).map(({ answers }) => answers);
}

test('acceptance 6: a missing required photo blocks the submission and is flagged', async ({
  page,
  demo,
}) => {
  const member = await openForm(page, demo, 'Damage report');
  await fillDamageReport(page);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toHaveText([/Add a photo to send this form\./]);
  expect(await listStoredAnswers(member)).toEqual([]);
});

test('acceptance 7: a form submitted in airplane mode waits as a draft, then is sent', async ({
  page,
  demo,
}) => {
  const member = await openForm(page, demo, 'Expense claim');
  await setConnected(page, false);
  await fillExpenseClaim(page);
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Saved as a draft on this phone.')).toBeVisible();
  expect(await listStoredAnswers(member)).toEqual([]);
  await getButton(page, 'Done').click();
  await getVisibleText(page, 'My submissions').click();

  await setConnected(page, true);

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  expect(await listStoredAnswers(member)).toMatchObject([EXPENSE_ANSWERS]);
});

test('two lost responses leave one submission', async ({ page, demo }) => {
  const member = await openForm(page, demo, 'Expense claim');
  await fillExpenseClaim(page);
  const lostStatuses = [];
  async function dropResponse(route) {
    lostStatuses.push((await route.fetch()).status());
    await route.abort();
  }
  await page.route(SUBMIT_URL, dropResponse, { times: 2 });

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  expect(lostStatuses).toEqual([201, 201]);
  expect(await listStoredAnswers(member)).toHaveLength(1);
});

test('a restart during an upload completes with every attachment', async ({ page, demo }) => {
  const member = await openForm(page, demo, 'Expense claim');
  await fillExpenseClaim(page);
  let uploadCount = 0;
  await page.route(UPLOAD_URL, async (route) => {
    uploadCount += 1;
    if (uploadCount !== 2) await route.continue();
  });
  await getButton(page, 'Submit').click();
  await expect.poll(() => uploadCount).toBe(2);

  await page.goto('/');

  await expect.poll(() => listStoredAnswers(member)).toMatchObject([EXPENSE_ANSWERS]);
  expect(uploadCount).toBe(3);
});

test('a 21 MB file gets a field error and the other answers stay', async ({ page, demo }) => {
  await openForm(page, demo, 'Expense claim');
  await page.getByLabel('What was it for?').fill('Rigger bolts');

  await attachFile(page, 'Choose file', buildDocument(21 * 1024 * 1024));

  await expect(page.getByRole('alert')).toContainText('“Receipt Müller.pdf” is 21 MB.');
  await expect(page.getByLabel('What was it for?')).toHaveValue('Rigger bolts');
});

test('Submit scrolls to the first invalid field', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openForm(page, demo, 'Safety incident report');
  await page.getByRole('button', { name: 'Choose file' }).scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Date of the incident')).not.toBeInViewport();

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'Date of the incident')).toBeInViewport();
});

test('Submit scrolls the error of the last field into view', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openForm(page, demo, 'Damage report');
  await fillDamageReport(page);

  await getButton(page, 'Submit').click();

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a date stays the same day', async ({ page, demo }) => {
      const member = await openForm(page, demo, 'Damage report');
      await attachFile(page, 'Choose photo', PHOTO_PATH);
      await getVisibleText(page, 'Remove').waitFor();
      await fillDamageReport(page);

      await getButton(page, 'Submit').click();

      await getVisibleText(page, 'Submitted').waitFor();
      await expect(page.getByText(/Sunday,? 12 January 2025/)).toBeVisible();
      expect(await listStoredAnswers(member)).toMatchObject([{ day: '2025-01-12' }]);
    });
  });
}

test('a question added in the console comes last in the form', async ({ page, demo }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await signInToConsole(page, demo.emails.lena, '/admin/forms/form/');
  await page.getByRole('link', { name: 'Damage report' }).click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await page.getByText('Add another Question').click();
  await page.locator('[name="fields-4-label"]').fill('Who was on board?');

  await page.locator('[name="_save"]').click();

  await page.getByText('was changed successfully').waitFor();
  const { callApi } = await demo.signInByApi('tomas');
  const { results } = await callApi('GET', '/forms');
  expect(results[0].fields[4].label).toBe('Who was on board?');
});

test('a refused attachment is scrolled into view with its reason', async ({ page, demo }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openForm(page, demo, 'Damage report');
  await fillDamageReport(page);
  await attachFile(page, 'Choose photo', PHOTO_PATH);
  await getVisibleText(page, 'Remove').waitFor();
  const json = { code: 'file_too_large', detail: '' };
  await page.route(UPLOAD_URL, (route) => route.fulfill({ status: 413, json }));

  await getButton(page, 'Submit').click();

  await expect(getVisibleText(page, 'Files can be up to 20 MB.')).toBeInViewport();
});

test.describe('at the workplace', () => {
  test.use({ organisations: 'workplace' });

  async function decideClaim(consolePage, path, decisionLabel, note) {
    await consolePage.goto(API_URL + path);
    await consolePage.getByLabel(decisionLabel).check();
    await consolePage.getByLabel('Note').fill(note);
    await consolePage.locator('[name="_save"]').click();
    await consolePage.getByText('was changed successfully').waitFor();
  }

  test('a claim is sent back, corrected and approved', async ({ page, context, demo }) => {
    const member = await openForm(page, demo, 'Expense claim', 'alex');
    await page.getByLabel('What was it for?').fill('Taxi');
    await page.getByLabel('Amount in pounds').fill('42.5');
    await attachFile(page, 'Choose file', buildDocument());
    await getVisibleText(page, 'Remove').waitFor();
    await page.getByRole('checkbox', { name: 'I paid for this myself' }).click();
    await getButton(page, 'Submit').click();
    await getVisibleText(page, 'Awaiting a decision').waitFor();
    const path = getConsoleSubmissionPath(page);
    const consolePage = await context.newPage();
    await signInToConsole(consolePage, demo.emails.alex, path);

    await decideClaim(consolePage, path, 'Send back', 'The receipt says 24.50.');
    await expect(getVisibleText(page, '“The receipt says 24.50.”')).toBeVisible();
    await getButton(page, 'Correct and send again').click();
    await expect(page.getByLabel('Amount in pounds')).toHaveValue('42.50');
    await page.getByLabel('Amount in pounds').fill('24.50');
    await getButton(page, 'Send again').click();
    await getVisibleText(page, 'Awaiting a decision').waitFor();
    await decideClaim(consolePage, path, 'Approve', '');

    await expect(getVisibleText(page, 'Approved')).toBeVisible();
    const [answers] = await listStoredAnswers(member);
    expect(answers).toMatchObject({ amount: '24.50', receipt: { name: 'Receipt Müller.pdf' } });
  });
});
