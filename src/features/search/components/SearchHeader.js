import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { BackButton, Icon, IconButton } from '@/components/ui';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

const MAX_QUERY_LENGTH = 200;
const INPUT_STYLE = {
  fontFamily: FONT_FAMILIES.medium,
  fontSize: 15,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function SearchHeader({ value, onChange, onSubmit }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputRef = useRef(null);

  function clearText() {
    onChange('');
    inputRef.current.focus();
  }

  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-2.5">
      <BackButton />
      <View className="flex-1 flex-row items-center rounded-full bg-surface pl-4 pr-0.5">
        <Icon name="search" />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.field')}
          placeholder={t('search.field')}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primaryText}
          className="min-h-12 min-w-0 flex-1 px-3"
          style={[INPUT_STYLE, { color: palette.text }]}
        />
        {value !== '' && <IconButton icon="x" label={t('search.clear')} onPress={clearText} />}
      </View>
    </View>
  );
}
