import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderApp } from '../../../dev/testing/renderApp';

async function openSignOutSheet() {
  renderApp({ url: '/profile' });
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Cancel' });
}

it('hides the screen behind an open sheet from screen readers', async () => {
  await openSignOutSheet();

  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});

it('returns the screen to screen readers when the sheet closes', async () => {
  await openSignOutSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it('dismisses the keyboard when a sheet opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await openSignOutSheet();

  expect(dismiss).toHaveBeenCalled();
});
