import ICAL from 'ical.js';

import { expect, getVisibleText, test } from './support/fixtures';

/** Returns the entries by UID. ical.js shares no code with the server's writer. */
async function fetchFeedEntries(request, url) {
  const calendar = ICAL.Component.fromString(await (await request.get(url)).text());
  const events = calendar.getAllSubcomponents('vevent').map((item) => new ICAL.Event(item));
  return Object.fromEntries(events.map((event) => [event.uid, readFeedEvent(event)]));
}

function readFeedEvent({ summary, location, startDate, endDate }) {
  const period = startDate.isDate
    ? { firstDay: startDate.toString(), lastDay: endDate.adjust(-1, 0, 0, 0).toString() }
    : { startsAt: startDate.toJSDate(), endsAt: endDate.toJSDate() };
  return { title: summary, location: location ?? '', period };
}

/** Returns a `[uid, values]` pair for the agenda `entry` and for each of its claimed duties. */
function listExpectedEntries({ type, id, title, startsAt, endsAt, detail }) {
  const { site, address = '', allDay, rsvp, duties = [] } = detail;
  const values = {
    title,
    location: site ? `${site.name}, ${site.address}` : address,
    period: allDay ?? { startsAt: new Date(startsAt), endsAt: new Date(endsAt) },
  };
  const dutyEntries = duties
    .filter(({ isClaimed }) => isClaimed)
    .map((duty) => [duty.id, { ...values, title: `${duty.title} · ${title}` }]);
  const isAttending = type !== 'event' || rsvp?.status === 'going';
  return isAttending ? [[id, values], ...dutyEntries] : dutyEntries;
}

test('ical.js reads the same plans from the feed as the API lists', async ({
  page,
  request,
  demo,
}) => {
  const alex = await demo.openApp('alex', '/settings/calendar');
  await getVisibleText(page, 'Subscribe').click();
  await getVisibleText(page, 'On').waitFor();
  const { url } = await alex.callApi('GET', '/calendar-feed');
  const { results } = await alex.callApi('GET', '/agenda');
  const plans = results.filter(({ type }) => type !== 'task');

  const feedEntries = await fetchFeedEntries(request, url);

  expect(new Set(plans.map(({ type }) => type))).toEqual(new Set(['event', 'meeting', 'booking']));
  expect(plans.some(({ detail }) => detail.allDay)).toBe(true);
  expect(plans.some(({ detail }) => detail.duties?.some(({ isClaimed }) => isClaimed))).toBe(true);
  expect(feedEntries).toMatchObject(Object.fromEntries(plans.flatMap(listExpectedEntries)));
});
