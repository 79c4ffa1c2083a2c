import '../../dev/testing/nativeStyles/install';

import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';

import { buildPalette } from './palette';
import { ThemeProvider } from './ThemeProvider';

it('resolves a class to its native style', () => {
  render(<Touchable label="Save" />);

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44, minWidth: 44 });
});

it("resolves a colour class from the tenant's palette", () => {
  render(
    <ThemeProvider primaryColor="#7A1FA2">
      <View testID="card" className="bg-primary" />
    </ThemeProvider>,
  );

  const expectedColor = buildPalette('#7A1FA2', 'light').primary;
  expect(screen.getByTestId('card')).toHaveStyle({ backgroundColor: expectedColor });
});

// A browser only restyles the view. A phone replaces it, and its children lose their state.
it('fails a render that adds a pressed style to a mounted view', () => {
  render(<View className="p-4" />);

  expect(() => screen.rerender(<View className="p-4 active:opacity-60" />)).toThrow(
    'CssInterop upgrade warning',
  );
});
