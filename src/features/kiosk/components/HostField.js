import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { TextField } from '@/components/ui';

import { HostOptions } from './HostOptions';

const MIN_QUERY_LENGTH = 2;

/** The form's `host`. Calls `onExpand(y)` when options appear, which the keyboard may cover. */
export function HostField({ control, onExpand, ...inputProps }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const {
    field: { ref, value: selectedHost, onChange },
    fieldState: { error },
  } = useController({ control, name: 'host', rules: { required: t('kiosk.host.required') } });
  const isExpanded = text.trim().length >= MIN_QUERY_LENGTH;

  function changeText(nextText) {
    setText(nextText);
    onChange(null);
  }

  function selectHost(host) {
    Keyboard.dismiss();
    onChange(host);
  }

  function handleLayout({ nativeEvent }) {
    if (isExpanded) onExpand(nativeEvent.layout.y);
  }

  return (
    <View className="gap-2" onLayout={handleLayout}>
      <TextField
        {...inputProps}
        ref={ref}
        label={t('kiosk.host.label')}
        icon="search"
        hint={!isExpanded && t('kiosk.host.hint')}
        error={error?.message}
        enterKeyHint="search"
        value={text}
        onChangeText={changeText}
      />
      {isExpanded && (
        <HostOptions text={text.trim()} selectedHost={selectedHost} onSelect={selectHost} />
      )}
    </View>
  );
}
