import Constants from 'expo-constants';
import { vars } from 'nativewind';
import { createContext, use, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { COLOR_TOKENS, getColorVariable } from './colorTokens';
import { buildPalette, FOYER_COLOR } from './palette';

const BRAND_COLOR = Constants.expoConfig?.extra?.brandColor ?? FOYER_COLOR;

const PaletteContext = createContext(null);

/** Sets the colour variables behind classes such as `bg-surface`, and provides the palette. */
export function ThemeProvider({ primaryColor = BRAND_COLOR, children }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = useMemo(
    () => buildPalette(primaryColor, colorScheme),
    [primaryColor, colorScheme],
  );
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(COLOR_TOKENS.map((token) => [getColorVariable(token), palette[token]])),
      ),
    [palette],
  );
  return (
    <PaletteContext value={palette}>
      <View className="flex-1 bg-background" style={variables}>
        {children}
      </View>
    </PaletteContext>
  );
}

/** Returns hex colours by token, for props that cannot take a class. */
export function usePalette() {
  return use(PaletteContext);
}
