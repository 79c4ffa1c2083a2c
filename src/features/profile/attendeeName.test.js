import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PUT_PREFERENCE = 'PUT /events/attendee-preference';
const SWITCH_TITLE = 'Show my name in Who’s going';

async function renderProfile(showsAttendees) {
  const app = renderApp({
    url: '/profile',
    replies: {
      'GET /events/attendee-preference': { isNameHidden: false, showsAttendees },
      [PUT_PREFERENCE]: { isNameHidden: true, showsAttendees },
    },
  });
  await screen.findByText('Sign out');
  await advanceTime(50);
  return app;
}

it('hides the name with the switch', async () => {
  const { backend } = await renderProfile(true);

  fireEvent.press(screen.getByText(SWITCH_TITLE));
  await advanceTime(50);

  expect(backend.listRequests(PUT_PREFERENCE)[0].body).toEqual({ isNameHidden: true });
});

it('has no switch when showsAttendees is false', async () => {
  await renderProfile(false);

  expect(screen.queryByText(SWITCH_TITLE)).toBeNull();
});
