import { fireEvent, render, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { ApiError } from '@/lib/api/ApiError';
import { showErrorToast } from '@/lib/ui/toast';

import { Touchable } from './Touchable';

jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));

it.each([
  ['a header', 80, 'bottom'],
  ['a sheet above the keyboard', 330, 'top'],
  ['a footer', 780, 'top'],
])('keeps an error toast clear of a button in %s', (_, pageY, expectedPosition) => {
  render(<Touchable label="Save" />);
  fireEvent(screen.getByRole('button'), 'pressIn', { nativeEvent: { pageY } });

  showErrorToast(new ApiError('timeout'));

  expect(Toast.show).toHaveBeenLastCalledWith(
    expect.objectContaining({ position: expectedPosition }),
  );
});
