import { Children } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/lib/ui/useHasLargeText';

/** Buttons with `flex-1` in equal columns. Large text stacks them, so that no word breaks. */
export function ButtonRow({ className = '', children }) {
  const cellClass = useHasLargeText() ? 'w-full' : 'flex-1';
  return (
    <View className={`flex-row flex-wrap gap-2 ${className}`}>
      {Children.map(children, (button) => (
        <View className={`flex-row ${cellClass}`}>{button}</View>
      ))}
    </View>
  );
}
