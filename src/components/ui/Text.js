import { createContext, use } from 'react';
import { Text as NativeText } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES, TEXT_STYLES } from '@/theme/typography';

// Text that is already large, or sits in a fixed shape, grows less with the system's text size.
export const MAX_FONT_SCALES = { display: 1.3, title: 1.4, badge: 1.3 };

const MaxFontScaleContext = createContext(2);

/** A factor for the size of all text and inputs inside, on top of the system's text size. */
export const TextZoomContext = createContext(1);

/** Lets the text in `children` grow only as much as a title, for a bar or a fixed shape. */
export function BarTextLimit({ children }) {
  return <MaxFontScaleContext value={MAX_FONT_SCALES.title}>{children}</MaxFontScaleContext>;
}

/** `variant` is a key of TEXT_STYLES, `color` a palette token, `weight` a key of FONT_FAMILIES. */
export function Text({ variant = 'body', color = 'text', weight, style, ...props }) {
  const palette = usePalette();
  const maxFontScale = use(MaxFontScaleContext);
  const zoom = use(TextZoomContext);
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], fontSize: fontSize * zoom, lineHeight: lineHeight * zoom },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...props}
    />
  );
}
