import { API_URL } from './addresses';
import { getVisibleText } from './fixtures';

export const PHOTO_PATH = 'assets/icon.png';
export const SUBMIT_URL = `${API_URL}/forms/*/submissions`;
export const UPLOAD_URL = `${API_URL}/uploads`;

export function buildDocument(sizeBytes = 48_000) {
  return {
    name: 'Receipt Müller.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(sizeBytes),
  };
}

export async function openForm(page, demo, title, accountKey = 'tomas') {
  const member = await demo.openApp(accountKey, '/forms');
  await getVisibleText(page, title).click();
  await getVisibleText(page, 'Submit').waitFor();
  return member;
}

export async function attachFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Answers every required question except the photo. */
export async function fillDamageReport(page) {
  await page.getByLabel('Which boat?').fill('Heron');
  await page.getByRole('button', { name: 'When did it happen?' }).click();
  await page.getByLabel('Pick a date').fill('2025-01-12');
}

export async function fillExpenseClaim(page) {
  await page.getByLabel('What was it for?').fill('Rigger bolts');
  await page.getByLabel('Amount in pounds').fill('37.5');
  await attachFile(page, 'Choose file', buildDocument());
  await attachFile(page, 'Take photo', PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove icon.png' }).waitFor();
}

/** Opens the workplace's claim that was sent back, in the app. */
export async function openReturnedClaim(page, demo) {
  await demo.openApp('alex', '/forms');
  await getVisibleText(page, 'My submissions').click();
  await getVisibleText(page, 'Sent back').click();
  await getVisibleText(page, 'Correct and send again').waitFor();
}

/** Returns the console path of the submission that `page` shows in the app. */
export function getConsoleSubmissionPath(page) {
  return `/admin/forms/submission/${new URL(page.url()).pathname.split('/').pop()}/change/`;
}
