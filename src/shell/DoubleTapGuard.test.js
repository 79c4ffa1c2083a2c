import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';
import { clearLastTap } from '@/lib/ui/lastTap';

import { DOUBLE_TAP_TIMEOUT_MS, DoubleTapGuard } from './DoubleTapGuard';

const TAP_POSITION = { pageX: 100, pageY: 300 };

function pressControl(nativeEvent, props) {
  render(
    <>
      <Touchable label="Attend" {...props} />
      <DoubleTapGuard />
    </>,
  );
  fireEvent.press(screen.getByLabelText('Attend'), { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  clearLastTap();
});

it('covers the position of a tap', () => {
  pressControl(TAP_POSITION);

  const expectedFrame = { left: 78, top: 278, width: 44, height: 44 };
  expect(screen.getByTestId('DoubleTapGuard')).toHaveStyle(expectedFrame);
});

it('uncovers it after the timeout', () => {
  pressControl(TAP_POSITION);

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS));

  expect(screen.queryByTestId('DoubleTapGuard')).toBeNull();
});

it('does not cover a repeatable control', () => {
  pressControl(TAP_POSITION, { isRepeatable: true });

  expect(screen.queryByTestId('DoubleTapGuard')).toBeNull();
});

it('covers nothing after a press without a position', () => {
  pressControl({});

  expect(screen.queryByTestId('DoubleTapGuard')).toBeNull();
});
