import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { BarTextLimit, Icon, Text, Touchable } from '@/components/ui';
import { hideToast } from '@/lib/ui/toast';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

// Keeps the toast above the tab bar and a screen's main action.
const BOTTOM_OFFSET = 88;
const TOP_OFFSET = 8;

function MessageToast({ message, icon, action }) {
  const isNarrow = useIsNarrow();
  function handleAction() {
    hideToast();
    action.onPress();
  }
  return (
    <View className="w-full max-w-2xl px-4">
      <View role="alert" className="flex-row items-center gap-3 rounded-[20px] bg-text px-4">
        {!(isNarrow && action) && <Icon name={icon} color="background" />}
        <Text weight="semibold" color="background" className="flex-1 py-3.5">
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={handleAction} className="justify-center">
            <Text weight="bold" color="primarySoft" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_RENDERERS = {
  message: ({ isVisible, text1, props }) =>
    isVisible ? (
      <BarTextLimit>
        <MessageToast message={text1} {...props} />
      </BarTextLimit>
    ) : null,
};

function useKeyboardHeight() {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={TOAST_RENDERERS}
      type="message"
      topOffset={insets.top + TOP_OFFSET}
      // The library avoids the keyboard only on iOS, and Android's window does not resize for it.
      avoidKeyboard={false}
      bottomOffset={insets.bottom + keyboardHeight + BOTTOM_OFFSET}
    />
  );
}
