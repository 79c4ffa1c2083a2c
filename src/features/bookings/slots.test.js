import { groupUpcomingSlots, isRangeBookable, isRepeatedTime, toggleSlot } from './slots';
import { buildSlot, buildSlotPage } from '../../../dev/fixtures/bookings';

const NOW = new Date('2040-01-13T09:30:00Z');
const SLOTS = [9, 10, 11, 12, 13, 14, 15].map((hour) => buildSlot(hour));

function buildRange([startHour, endHour]) {
  return { startsAt: buildSlot(startHour).startsAt, endsAt: buildSlot(endHour).startsAt };
}

it.each([
  ['extends the end', 13, [10, 14]],
  ['extends the start', 9, [9, 13]],
  ['shortens the start', 10, [11, 13]],
  ['shortens the end', 12, [10, 12]],
  ['replaces the range with an inner slot', 11, [11, 12]],
  ['replaces the range with a distant slot', 15, [15, 16]],
])('toggleSlot %s', (_, hour, expectedHours) => {
  expect(toggleSlot(buildRange([10, 13]), buildSlot(hour), SLOTS)).toEqual(
    buildRange(expectedHours),
  );
});

it('toggleSlot clears a range of that one slot', () => {
  expect(toggleSlot(buildRange([10, 11]), buildSlot(10), SLOTS)).toBeNull();
});

it.each([
  ['later', 15, [12, 16]],
  ['earlier', 9, [9, 13]],
])('toggleSlot selects the range up to a second, %s slot', (_, hour, expectedHours) => {
  expect(toggleSlot(buildRange([12, 13]), buildSlot(hour), SLOTS)).toEqual(
    buildRange(expectedHours),
  );
});

it.each([
  ['an unavailable slot', [buildSlot(10), buildSlot(11, { isAvailable: false }), buildSlot(12)]],
  ['a gap', [buildSlot(10), buildSlot(12)]],
])('toggleSlot starts a new range beyond %s', (_, slots) => {
  expect(toggleSlot(buildRange([10, 11]), buildSlot(12), slots)).toEqual(buildRange([12, 13]));
});

it('rejects a range that contains an unavailable slot', () => {
  const slots = [buildSlot(10), buildSlot(11, { isAvailable: false })];

  expect(isRangeBookable(buildRange([10, 12]), slots, NOW)).toBe(false);
});

it('omits slots that have started', () => {
  const [{ items }] = groupUpcomingSlots(buildSlotPage([buildSlot(9), buildSlot(10)]), NOW);

  expect(items).toEqual([buildSlot(10)]);
});

it('groups by the wall-clock time of the tenant', () => {
  const slots = ['13T11', '13T12', '13T23', '14T00'].map((dayAndHour) => ({
    startsAt: `2040-01-${dayAndHour}:00:00-08:00`,
  }));

  const keys = groupUpcomingSlots(buildSlotPage(slots), NOW).map(({ key }) => key);

  expect(keys).toEqual(['morning', 'afternoon', 'evening', 'nextDay']);
});

it('marks only the second occurrence of a repeated hour', () => {
  const slots = [{ startsAt: '2040-10-28T01:00:00+01:00' }, { startsAt: '2040-10-28T01:00:00Z' }];

  expect(slots.map((slot) => isRepeatedTime(slot, slots))).toEqual([false, true]);
});
