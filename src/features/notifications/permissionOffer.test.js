import { screen } from '@testing-library/react-native';

import { buildEvent, buildEventPage } from '../../../dev/fixtures/events';
import { createPushGateway } from '../../../dev/services/pushGateway';
import { renderSettledApp } from '../../../dev/testing/notifications';
import { pressText } from '../../../dev/testing/presses';

const OFFER_TITLE = 'Stay in the loop';

const event = buildEvent();
const rsvp = { status: 'going', waitlistPosition: null, reminderOffsetMin: 60, note: '' };

function renderEvents(permissionStatus) {
  return renderSettledApp({
    url: '/events',
    pushGateway: createPushGateway({ permissionStatus }),
    replies: {
      'GET /events': buildEventPage([event]),
      'PUT /events/{id}/rsvp': { ...event, rsvp },
    },
  });
}

it('does not ask for permission at launch', async () => {
  const { services } = await renderEvents('undetermined');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(services.pushGateway.state.promptCount).toBe(0);
});

it('shows the system prompt when the offer after an RSVP is accepted', async () => {
  const { services } = await renderEvents('undetermined');
  await pressText('Attend');
  await screen.findByText(OFFER_TITLE);

  await pressText('Turn on notifications');

  expect(services.pushGateway.state.promptCount).toBe(1);
});

it('does not repeat the offer after a restart', async () => {
  const { services, unmount } = await renderEvents('undetermined');
  await pressText('Attend');
  await screen.findByText(OFFER_TITLE);
  unmount();
  await renderSettledApp({ url: '/events', services });

  await pressText('Attend');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

it.each(['granted', 'denied'])('makes no offer when permission is %s', async (permissionStatus) => {
  await renderEvents(permissionStatus);

  await pressText('Attend');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
