import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

/** One `{value, label, isDisabled?}` option of a ChipGroup or SegmentedControl. */
export function ChoiceOption({ option, isSelected, isCompact, onSelect, className }) {
  const paddingClass = isCompact ? 'px-1' : 'px-4';
  const tone = TONES[isSelected ? 'inverse' : 'muted'];
  return (
    <Touchable
      role="radio"
      label={option.label}
      aria-checked={isSelected}
      disabled={option.isDisabled}
      onPress={() => onSelect(option.value)}
      className={`items-center justify-center rounded-card py-2 ${paddingClass} ${tone.className} ${className}`}
    >
      <Text
        variant="caption"
        weight="bold"
        color={option.isDisabled && !isSelected ? 'textMuted' : tone.color}
        className={`text-center ${option.isDisabled ? 'line-through' : 'no-underline'}`}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}
