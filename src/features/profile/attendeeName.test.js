import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const PUT_PREFERENCE = 'PUT /events/attendee-preference';
const SWITCH_TITLE = 'Show my name in Who’s going';
const DEPENDANT_ID = '00000000-0000-4000-8000-0000000000d1';

async function renderProfile(showsAttendees, dependants = []) {
  const app = renderApp({
    url: '/profile',
    replies: {
      'GET /events/attendee-preference': { isNameHidden: false, showsAttendees, dependants },
      [PUT_PREFERENCE]: { isNameHidden: true, showsAttendees, dependants },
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

it('hides the name of a dependant with their switch', async () => {
  const dependant = { membershipId: DEPENDANT_ID, name: 'Maja Berg', isNameHidden: false };
  const { backend } = await renderProfile(true, [dependant]);

  fireEvent.press(screen.getByText('Show Maja in Who’s going'));
  await advanceTime(50);

  const [request] = backend.listRequests(PUT_PREFERENCE);
  expect(request.body).toEqual({ membershipId: DEPENDANT_ID, isNameHidden: true });
  expect(screen.getByText('Still counted. Only organisers see the name.')).toBeOnTheScreen();
});

it('has no switch when showsAttendees is false', async () => {
  await renderProfile(false);

  expect(screen.queryByText(SWITCH_TITLE)).toBeNull();
});
