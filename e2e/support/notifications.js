import { API_URL } from './addresses';
import { FULL_EVENT_TITLE, setRsvp } from './events';
import { waitForMail } from './mail';

export const PROMOTION_TITLE = `You’re in: ${FULL_EVENT_TITLE}`;

/** Waitlists Alex for the full event, then frees capacity. Returns the event. */
export async function promoteAlex(demo) {
  await setRsvp(demo, 'alex', FULL_EVENT_TITLE, 'waitlisted');
  return setRsvp(demo, 'priya', FULL_EVENT_TITLE, 'not_going');
}

/** Shows the HTML of the e-mail to `address` that contains `text`. */
export async function openEmail(page, address, text) {
  const { html } = await waitForMail(address, text);
  // Chromium loads the logo from a loopback address only in a document that came from one.
  await page.goto(`${API_URL}/static/public/palette.css`);
  await page.setContent(html);
}
