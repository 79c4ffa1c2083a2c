import Constants from 'expo-constants';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { Text } from '@/components/ui';
import { usePalette } from '@/theme/ThemeProvider';

/** The app's mark, an arched door, and its name. */
export function BrandHeader() {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2.5">
      <Svg aria-hidden width={44} height={44} viewBox="0 0 44 44">
        <Rect width={44} height={44} rx={13} fill={palette.primary} />
        <Path d="M13 33V20a9 9 0 0 1 18 0v13z" fill={palette.onPrimary} />
        <Circle cx={26} cy={24} r={1.5} fill={palette.primary} />
      </Svg>
      <Text variant="title" className="flex-1">
        {Constants.expoConfig?.name}
      </Text>
    </View>
  );
}
