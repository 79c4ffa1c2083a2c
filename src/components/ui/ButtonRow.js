import { Children } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/lib/ui/useHasLargeText';

/**
 * Buttons with `flex-1` in equal columns, the main one last. Large text stacks them with the main
 * one on top, so that no word breaks.
 */
export function ButtonRow({ className = '', children }) {
  const hasLargeText = useHasLargeText();
  const directionClass = hasLargeText ? 'flex-col-reverse' : 'flex-row';
  const cellClass = hasLargeText ? 'w-full' : 'flex-1';
  return (
    <View className={`gap-2 ${directionClass} ${className}`}>
      {Children.map(children, (button) => (
        <View className={`flex-row ${cellClass}`}>{button}</View>
      ))}
    </View>
  );
}
