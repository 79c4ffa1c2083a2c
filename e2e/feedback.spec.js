import { API_URL } from './support/addresses';
import { signInToConsole } from './support/console';
import { expect, getButton, getVisibleText, test } from './support/fixtures';
import { attachFile, PHOTO_PATH } from './support/forms';
import { waitForMail } from './support/mail';

test('acceptance 12: App problem or idea is stored with channel app_maker', async ({
  page,
  demo,
}) => {
  await demo.openApp('alex', '/profile');
  await getVisibleText(page, 'Send feedback').click();
  await page.getByRole('radio', { name: 'App problem or idea' }).click();
  await page.getByLabel('Message').fill('Please add a widget.');
  await attachFile(page, 'Add a screenshot', PHOTO_PATH);
  await getVisibleText(page, 'Remove').waitFor();
  const response = page.waitForResponse(`${API_URL}/feedback`);

  await getButton(page, 'Send to the app maker').click();

  await expect(getVisibleText(page, 'Thank you')).toBeVisible();
  expect(await (await response).json()).toMatchObject({
    channel: 'app_maker',
    tenantId: null,
    message: 'Please add a widget.',
    appVersion: expect.stringMatching(/^\d+\.\d+/),
    screenshotUrl: expect.stringContaining('/screenshot'),
  });
});

test('feedback to the organisation reaches its administrator by e-mail', async ({ page, demo }) => {
  await demo.openApp('alex', '/feedback');
  await page.getByLabel('Message').fill('The showers are cold.');

  await getButton(page, 'Send to my organisation').click();

  await getVisibleText(page, 'Thank you').waitFor();
  const email = await waitForMail(demo.emails.lena, '/admin/feedback/');
  expect(email.body).toContain('The showers are cold.');
});

test('an answer from the console opens from the bell', async ({ page, demo }) => {
  const { callApi } = await demo.signInByApi('tomas');
  const { id } = await callApi('POST', '/feedback', { channel: 'organisation', message: 'Hello' });
  await signInToConsole(page, demo.emails.lena, `/admin/feedback/feedback/${id}/change/`);
  await page.getByLabel('Answer').fill('Welcome aboard.');
  await page.locator('[name="_save"]').click();
  await page.getByText('was changed successfully').waitFor();
  await demo.openApp('tomas', '/notifications');

  await getVisibleText(page, 'Your feedback has an answer').click();

  await expect(getVisibleText(page, '“Welcome aboard.”')).toBeVisible();
});
