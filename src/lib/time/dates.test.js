import { formatDate } from './dates';
import { createLocaleSource } from '../../../dev/services/localeSource';
import { setLocaleSource } from '../locale/locale';

it('joins a German ordinal day to its month with a no-break space', () => {
  setLocaleSource(createLocaleSource('de-DE'));

  expect(formatDate('2040-01-07', { day: 'numeric', month: 'long' })).toBe('7.\u00A0Januar');
});
