import '../../../dev/testing/nativeStyles/install';

import { render, screen, within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { ThemeProvider } from '@/theme/ThemeProvider';

import { IconCircle } from './IconCircle';
import { ListRow } from './ListRow';
import { StatusPill } from './StatusPill';
import { BarTextLimit, Text } from './Text';

// The real icon loads its font after the test has ended.
jest.mock('./Icon');

function renderAtFontScale(fontScale, element) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  render(element, { wrapper: ThemeProvider });
}

it.each([
  [1, 1],
  [2, 0],
])('at a font scale of %i gives a row %i icons', (fontScale, expectedCount) => {
  renderAtFontScale(fontScale, <ListRow icon="bell" title="Notifications" />);
  expect(screen.UNSAFE_queryAllByType(IconCircle)).toHaveLength(expectedCount);
});

it.each([
  [1, 'row'],
  [2, 'column'],
])('at a font scale of %i puts a row’s text and status in a %s', (fontScale, expectedDirection) => {
  renderAtFontScale(fontScale, <ListRow title="Bar" status={<StatusPill label="Covered" />} />);
  const containers = screen.root.findAll(
    (node) => node.type === 'View' && within(node).queryAllByText(/Bar|Covered/).length === 2,
  );
  const { flexDirection = 'column' } = StyleSheet.flatten(containers.at(-1).props.style);
  expect(flexDirection).toBe(expectedDirection);
});

it('lets body text grow to 200%', () => {
  renderAtFontScale(2, <Text>Offline</Text>);
  expect(screen.getByText('Offline')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('lets the text of a bar grow to 140%', () => {
  renderAtFontScale(
    2,
    <BarTextLimit>
      <Text>Offline</Text>
    </BarTextLimit>,
  );
  expect(screen.getByText('Offline')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
