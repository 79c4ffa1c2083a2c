import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 90 } } };

beforeEach(() => jest.useFakeTimers());

/** Returns a function that delivers the layout event of a row that has since been removed. */
function removeLastRow(Cell) {
  const TestCell = (props) => <Cell {...props} testID={`cell-${props.index}`} />;
  const renderList = (data) => (
    <FlashList data={data} renderItem={() => null} CellRendererComponent={TestCell} />
  );
  render(renderList(['first', 'second']));
  const { onLayout } = screen.getByTestId('cell-1').props;
  screen.rerender(renderList(['first']));
  return () => onLayout(LAYOUT_EVENT);
}

it('is still needed, because FlashList throws with a plain cell', () => {
  expect(removeLastRow(View)).toThrow('not enough layouts');
});

it('ignores the layout event of a removed row', () => {
  expect(removeLastRow(ListCell)).not.toThrow();
});

it('passes on the layout event of a current row', () => {
  const onLayout = jest.fn();
  const TestCell = (props) => <ListCell {...props} testID="cell" onLayout={onLayout} />;
  render(<FlashList data={['first']} renderItem={() => null} CellRendererComponent={TestCell} />);

  act(() => screen.getByTestId('cell').props.onLayout(LAYOUT_EVENT));

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});
