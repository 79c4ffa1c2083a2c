import { findMemberEvent } from './family';
import { formatSavedRsvp } from './formatting';
import { buildEvent } from '../../../dev/fixtures/events';
import { buildFamilyRsvp, buildGuardianMembership } from '../../../dev/fixtures/families';

const [jonas, maja] = buildGuardianMembership().dependants;

function formatReplyOfJonas({ remainingCapacity, siblingStatus }) {
  const family = [buildFamilyRsvp(jonas, 'going'), buildFamilyRsvp(maja, siblingStatus)];
  const event = buildEvent({ title: 'Training', remainingCapacity, family });
  return formatSavedRsvp(findMemberEvent(event, jonas));
}

it('warns when a reply fills the event before another family member has answered', () => {
  expect(formatReplyOfJonas({ remainingCapacity: 0 })).toBe(
    'Jonas is going to Training. That was the last place, so the rest of your family can only join the waitlist.',
  );
});

it.each([{ remainingCapacity: 1 }, { remainingCapacity: 0, siblingStatus: 'going' }])(
  'does not warn with %j',
  (options) => {
    expect(formatReplyOfJonas(options)).toBe('Jonas is going to Training.');
  },
);
