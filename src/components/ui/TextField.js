import { use, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from '@/theme/typography';

import { Field, getOutlineClasses } from './Field';
import { Icon } from './Icon';
import { IsInSheetContext } from './Sheet';
import { TextZoomContext } from './Text';

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingHorizontal: 14,
  paddingVertical: 12,
  fontFamily: FONT_FAMILIES.medium,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
const MULTILINE_STYLE = { minHeight: 140, textAlignVertical: 'top' };

/** A labelled text input. Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  isOptional,
  hint,
  error,
  icon,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const palette = usePalette();
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const fontSize = TEXT_STYLES.body.fontSize * use(TextZoomContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <View
        className={`flex-row items-center ${getOutlineClasses({ hasError: error, isFocused })}`}
      >
        {icon && (
          <View className="pl-3.5">
            <Icon name={icon} />
          </View>
        )}
        <Input
          aria-label={label}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primaryText}
          maxFontSizeMultiplier={2}
          // On iOS the page follows the caret only if a multiline input does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          style={[
            INPUT_STYLE,
            inputProps.multiline && MULTILINE_STYLE,
            { color: palette.text, fontSize },
            style,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
