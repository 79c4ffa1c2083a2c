import { fireEvent, screen } from '@testing-library/react-native';

import { runAndSettle } from './notifications';

function pressElement(element) {
  return runAndSettle(() => fireEvent.press(element));
}

export function pressText(text) {
  return pressElement(screen.getByText(text));
}

export function pressLabel(label) {
  return pressElement(screen.getByLabelText(label));
}

export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}
