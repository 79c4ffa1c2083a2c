import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderSettledApp } from '../../dev/testing/notifications';
import { advanceTime } from '../../dev/testing/renderApp';
import { typeAnswer } from '../../dev/testing/renderForm';

async function openSignOutAfterFeedback(message) {
  await renderSettledApp({ url: '/profile' });
  fireEvent.press(screen.getByText('Send feedback'));
  await typeAnswer('Message', message);
  act(() => router.back());
  fireEvent.press(await screen.findByText('Sign out'));
  await advanceTime(500);
}

it('warns of unsent feedback', async () => {
  await openSignOutAfterFeedback('The showers are cold.');

  expect(screen.getByText(/^You have 1 unsent/)).toBeOnTheScreen();
});

it('does not warn of blank feedback', async () => {
  await openSignOutAfterFeedback(' ');

  expect(screen.getByText(/^Saved lists/)).toBeOnTheScreen();
});
