import Feather from '@expo/vector-icons/Feather';

import { usePalette } from '@/theme/ThemeProvider';

/** A decorative Feather icon. `color` is a palette token. */
export function Icon({ name, size = 20, color = 'text' }) {
  const palette = usePalette();
  return <Feather aria-hidden name={name} size={size} color={palette[color]} />;
}
