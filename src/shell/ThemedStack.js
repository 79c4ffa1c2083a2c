import { Stack } from 'expo-router';

import { usePalette } from '@/theme/ThemeProvider';

export function ThemedStack(props) {
  const palette = usePalette();
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: palette.background },
  };
  return <Stack screenOptions={screenOptions} {...props} />;
}
