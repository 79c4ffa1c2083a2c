import { View } from 'react-native';

import { ChoiceOption } from './ChoiceOption';

/** A single choice shown as wrapping chips. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <ChoiceOption
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onSelect={onChange}
          className="max-w-full"
        />
      ))}
    </View>
  );
}
