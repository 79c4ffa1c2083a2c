import { parseNumber } from './parseNumber';

it.each([
  ['37,5', ',', 37.5],
  ['37.5', ',', 37.5],
  ['0.125', ',', 0.125],
  ['1,234', ',', 1.234],
  ['1.234', ',', 1234],
  ['1.234,5', ',', 1234.5],
  ['1\u202f234,5', ',', 1234.5],
  ['1,234', '.', 1234],
  [' -.5 ', '.', -0.5],
  ['0', '.', 0],
  ['٣٧٫٥', '٫', 37.5],
  ['3,7,5', ',', null],
  ['3,7,5', '.', null],
  ['1.234,5', '.', null],
  ['3 7', '.', null],
  ['1e3', '.', null],
  ['-', '.', null],
  ['1234567890123456', '.', null],
])('parses %p with decimalSeparator %p as %p', (text, decimalSeparator, expected) => {
  expect(parseNumber(text, decimalSeparator)).toBe(expected);
});
