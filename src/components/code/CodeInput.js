import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { getOutlineClasses } from '@/components/ui/Field';

export const CODE_LENGTH = 6;

// iOS ignores touches on a view whose opacity is below 0.01, which would prevent pasting.
const HIDDEN_INPUT_STYLE = { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' };

/** One real input, for paste and autofill, drawn as a box per digit. */
export function CodeInput({ label, value, hasError, onChange }) {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-[62px] flex-1 items-center justify-center ${getOutlineClasses({ hasError, isFocused: index === value.length })}`}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
