import { View } from 'react-native';

import { ChoiceOption } from './ChoiceOption';
import { BarTextLimit } from './Text';

/** A single choice on one track. `isCompact` sizes the segments to their labels. */
export function SegmentedControl({ label, options, value, onChange, isCompact = false }) {
  const renderOption = (option) => (
    <ChoiceOption
      key={option.value}
      className={isCompact ? '' : 'flex-1'}
      option={option}
      isSelected={option.value === value}
      onSelect={onChange}
    />
  );
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-lead bg-surface-muted p-[3px]"
    >
      <BarTextLimit>{options.map(renderOption)}</BarTextLimit>
    </View>
  );
}
