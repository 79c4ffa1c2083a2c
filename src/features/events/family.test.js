import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/fixtures/account';
import {
  buildDuty,
  buildEvent,
  buildEventPage,
  buildRsvpSummary,
  buildSeries,
} from '../../../dev/fixtures/events';
import {
  buildFamilyClaim,
  buildFamilyRsvp,
  buildGuardianMembership,
} from '../../../dev/fixtures/families';
import { emitFrames, renderSettledApp } from '../../../dev/testing/notifications';
import { pressLabel, pressText } from '../../../dev/testing/presses';

const PUT_RSVP = 'PUT /events/{id}/rsvp';
const PATCH_RSVP = 'PATCH /events/{id}/rsvp';
const DELETE_RSVP = 'DELETE /events/{id}/rsvp';
const PUT_SERIES_RSVP = 'PUT /events/{id}/series/rsvp';
const PUT_CLAIM = 'PUT /duties/{id}/claim';
const WRITE_OPERATIONS = [PUT_RSVP, PATCH_RSVP, DELETE_RSVP, PUT_SERIES_RSVP, PUT_CLAIM];

const guardian = buildGuardianMembership();
const [jonas, maja] = guardian.dependants;
const account = buildAccount({ memberships: [guardian] });
const event = buildEvent({
  title: 'Training',
  permittedActions: [],
  family: [buildFamilyRsvp(jonas), buildFamilyRsvp(maja, 'going')],
});
const DETAIL_URL = `/events/${event.id}`;

/** Writes stay pending unless a test sets another reply. */
function renderFamilyEvent(url, overrides) {
  const familyEvent = { ...event, ...overrides };
  const pendingReplies = WRITE_OPERATIONS.map((name) => [name, () => new Promise(() => {})]);
  return renderSettledApp({
    url,
    account,
    replies: {
      ...Object.fromEntries(pendingReplies),
      'GET /events': buildEventPage([familyEvent]),
      'GET /events/{id}': familyEvent,
      'GET /events/{id}/series': buildEventPage([familyEvent]),
    },
  });
}

describe('the list', () => {
  it('sends the membershipId of the answered line', async () => {
    const { backend } = await renderFamilyEvent('/events');

    await pressLabel('Attend, for Jonas: Training');

    expect(backend.listRequests(PUT_RSVP)[0].body).toEqual({
      status: 'going',
      membershipId: jonas.id,
    });
  });

  it('shows a pending answer on its own line only', async () => {
    await renderFamilyEvent('/events');

    await pressLabel('Not going, for Jonas: Training');

    const texts = screen.getAllByText(/^(Not going|Going)$/).map(({ props }) => props.children);
    expect(texts).toEqual(['Not going', 'Going']);
  });

  it('undoes the answer of the same dependant', async () => {
    const { backend } = await renderFamilyEvent('/events');
    backend.setReply(PUT_RSVP, { ...event, family: [buildFamilyRsvp(jonas, 'not_going')] });
    await pressLabel('Not going, for Jonas: Training');
    expect(screen.getByText('Jonas isn’t going to Training.')).toBeOnTheScreen();

    await pressText('Undo');

    expect(backend.listRequests(DELETE_RSVP)[0].query).toEqual({ membershipId: jonas.id });
  });

  it('offers a dependant only the waitlist once a frame fills the event', async () => {
    const { services } = await renderFamilyEvent('/events');
    const rsvpSummary = buildRsvpSummary({ rsvpVersion: 1, remainingCapacity: 0 });

    await emitFrames(services, {
      event: 'update',
      tenantId: guardian.tenantId,
      type: 'event',
      id: event.id,
      rsvpSummary,
    });

    expect(screen.getByLabelText(/for Jonas/)).toHaveTextContent('Join waitlist');
  });

  it('requests the events of the selected member', async () => {
    const { backend } = await renderFamilyEvent('/events');

    await pressLabel('Maja');

    expect(backend.listRequests('GET /events').at(-1).query).toEqual({
      filter: 'all',
      membershipId: maja.id,
    });
  });

  it('hides the lines of the other members', async () => {
    await renderFamilyEvent(`/events?member=${maja.id}`);

    expect(screen.getByText('Going')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/for Jonas/)).toBeNull();
  });

  it('selects Everyone for an id outside the family', async () => {
    await renderFamilyEvent(`/events?member=${event.id}`);

    expect(screen.getByRole('radio', { name: 'Everyone' })).toBeChecked();
  });

  it('reveals the reply filters on request', async () => {
    await renderFamilyEvent('/events');

    await pressLabel('More filters');

    expect(screen.getByRole('radio', { name: 'Not answered · 1' })).toBeOnTheScreen();
  });

  it('has no member chips without a family', async () => {
    await renderSettledApp({ url: '/events', replies: { 'GET /events': buildEventPage() } });

    expect(screen.getByText('Attend')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Everyone|You)$/)).toBeNull();
  });
});

describe('the detail', () => {
  it('releases a dependant’s capacity only after a confirmation with their name', async () => {
    const { backend } = await renderFamilyEvent(DETAIL_URL, { waitlistCount: 1 });
    await pressLabel('Not going, for Maja: Training');
    expect(screen.getByText('Give up Maja’s place?')).toBeOnTheScreen();

    await pressText('Give up the place');

    expect(backend.listRequests(PUT_RSVP).map(({ body }) => body)).toEqual([
      { status: 'not_going', membershipId: maja.id },
    ]);
  });

  it('applies action=decline to the one member who is going', async () => {
    await renderFamilyEvent(`${DETAIL_URL}?action=decline`);

    expect(screen.getByText('Give up Maja’s place?')).toBeOnTheScreen();
  });

  it('offers the guardian’s own actions once', async () => {
    const family = [buildFamilyRsvp(guardian), buildFamilyRsvp(maja, 'going')];

    await renderFamilyEvent(DETAIL_URL, { family, permittedActions: ['attend', 'decline'] });

    expect(screen.getAllByLabelText('Attend: Training')).toHaveLength(1);
  });

  it('saves a note for a dependant', async () => {
    const { backend } = await renderFamilyEvent(DETAIL_URL);
    await pressText('Add a note for Maja');

    fireEvent.changeText(screen.getByLabelText('Note'), 'Leaves early');
    await pressText('Save');

    expect(backend.listRequests(PATCH_RSVP)[0].body).toEqual({
      note: 'Leaves early',
      membershipId: maja.id,
    });
  });

  it('replies to a series for the selected member', async () => {
    const { backend } = await renderFamilyEvent(DETAIL_URL, { series: buildSeries() });
    await pressText('All dates');

    await pressLabel('Maja');
    await pressText('Not going to any');

    expect(backend.listRequests(PUT_SERIES_RSVP)[0].body).toEqual({
      status: 'not_going',
      eventIds: [event.id],
      membershipId: maja.id,
    });
  });

  it('claims a duty for a dependant', async () => {
    const duties = [buildDuty({ family: [buildFamilyClaim(guardian), buildFamilyClaim(maja)] })];
    const { backend } = await renderFamilyEvent(DETAIL_URL, { duties });

    await pressText('We’ll help');
    await pressText('Sign up');

    expect(backend.listRequests(PUT_CLAIM)[0].body).toEqual({ membershipId: maja.id });
  });
});
