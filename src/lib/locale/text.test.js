import { formatOrdinal, getFirstName, getInitials } from './text';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [22, '22nd'],
  [113, '113th'],
])('formats ordinal %i as %s', (value, expected) => {
  expect(formatOrdinal(value)).toBe(expected);
});

it.each([
  ['Alex Morgan', 'AM'],
  [' ana maría lópez ', 'AL'],
  ['Dr Alex Morgan', 'AM'],
  ['Cher', 'C'],
  ['', ''],
])('derives initials of "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ['Alex Morgan', 'Alex'],
  ['Dr Alex Morgan', 'Alex'],
  ['Prof. Dr. med. Hana Müller', 'Hana'],
  ['Dr Morgan', 'Dr Morgan'],
  ['Drew Morgan', 'Drew'],
  ['A.J. Morgan', 'A.J.'],
  ['', ''],
])('derives the first name of "%s" as "%s"', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});
