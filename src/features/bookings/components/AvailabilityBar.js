import { View } from 'react-native';

const STATE_CLASSES = {
  free: 'bg-primary opacity-30',
  own: 'bg-primary opacity-100',
  unavailable: 'bg-surface-muted opacity-100',
};
const MAX_SEGMENT_COUNT = 20;

/** One segment per slot. Past MAX_SEGMENT_COUNT slots, one per run of a state. */
function listSegments(slotStates) {
  const shouldMerge = slotStates.length > MAX_SEGMENT_COUNT;
  const segments = [];
  for (const state of slotStates) {
    if (shouldMerge && segments.at(-1)?.state === state) segments.at(-1).slotCount += 1;
    else segments.push({ state, slotCount: 1 });
  }
  return segments;
}

/** A day's slots at a glance. The row's subtitle says the same in words. */
export function AvailabilityBar({ slotStates }) {
  return (
    <View aria-hidden className="flex-row gap-0.5 px-4 pb-3">
      {listSegments(slotStates).map(({ state, slotCount }, index) => (
        <View
          key={index}
          className={`h-2.5 rounded-[3px] ${STATE_CLASSES[state]}`}
          style={{ flex: slotCount }}
        />
      ))}
    </View>
  );
}
