/** Its capacity is 2, and Priya and Tomás are going. */
export const FULL_EVENT_TITLE = 'Coached pairs outing';

export async function findEvent(member, title) {
  const { results } = await member.callApi('GET', '/events');
  return results.find((event) => event.title === title);
}

/** Opens the app at the detail of the demo event named `title`, and returns that event. */
export async function openEvent(demo, accountKey, title) {
  const event = await findEvent(await demo.signInByApi(accountKey), title);
  await demo.openApp(accountKey, `/events/${event.id}`);
  return event;
}

/** Sets the browser's clock, which keeps running, to `minuteCount` minutes before the start. */
export function setClockBeforeStart(page, event, minuteCount) {
  return page.clock.install({ time: Date.parse(event.startsAt) - minuteCount * 60_000 });
}

/** Answers the event named `title` from another device, and returns that event. */
export async function setRsvp(demo, accountKey, title, status) {
  const member = await demo.signInByApi(accountKey);
  const { id } = await findEvent(member, title);
  return member.callApi('PUT', `/events/${id}/rsvp`, { status });
}
