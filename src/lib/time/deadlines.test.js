import { formatDeadline } from './deadlines';
import { createLocaleSource } from '../../../dev/services/localeSource';
import { setLocaleSource } from '../locale/locale';

setLocaleSource(createLocaleSource('en-GB'));

it.each([
  ['2040-01-09', /^Was due Mon,? 9 Jan/],
  ['2040-01-10', 'By today'],
  ['2040-01-11', 'By tomorrow'],
  ['2040-01-12', /^By Thu,? 12 Jan/],
])('formats the deadline %s late on 10 January', (dueOn, expectedText) => {
  expect(formatDeadline(dueOn, new Date('2040-01-10T23:30'))).toMatch(expectedText);
});
