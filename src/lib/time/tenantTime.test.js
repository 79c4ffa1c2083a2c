import { formatTenantTime } from './tenantTime';
import { createLocaleSource } from '../../../dev/services/localeSource';
import { setLocaleSource } from '../locale/locale';

const localeSource = createLocaleSource('en-GB');
// Kiritimati, at UTC+14, is the first zone to reach 15 January.
const period = { startsAt: '2040-01-14T10:00:00Z', endsAt: '2040-01-14T11:30:00Z' };

beforeAll(() => setLocaleSource(localeSource));

it('returns null when timeZone is the device zone', () => {
  expect(formatTenantTime(period, localeSource.getSettings().timeZone)).toBeNull();
});

it('returns null for an unknown timeZone', () => {
  expect(formatTenantTime(period, 'Unknown/Zone')).toBeNull();
});

it('names the day, times and city when the day differs', () => {
  expect(formatTenantTime(period, 'Pacific/Kiritimati')).toMatch(
    /15 Jan 2040 · 00:00–01:30 Kiritimati time$/,
  );
});
