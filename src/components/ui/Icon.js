import Feather from '@expo/vector-icons/Feather';

import { usePalette } from '@/theme/ThemeProvider';

const MAX_INLINE_SCALE = 1.6;

/** A decorative Feather icon. `color` is a palette token. `isInline` scales it with the text. */
export function Icon({ name, size = 20, color = 'text', isInline = false }) {
  const palette = usePalette();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
    />
  );
}
