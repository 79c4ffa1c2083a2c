import { Image } from 'expo-image';
import { View } from 'react-native';

import { usePalette } from '@/theme/ThemeProvider';

/** The decorative `{id, url}` cover of a post or an event. Renders nothing without an `image`. */
export function CoverImage({ image, style }) {
  const palette = usePalette();
  if (!image) return null;
  return (
    <View aria-hidden>
      <Image
        // The signed URL changes, and the image does not.
        source={{ uri: image.url, cacheKey: image.id }}
        recyclingKey={image.id}
        style={{ ...style, backgroundColor: palette.primarySoft }}
      />
    </View>
  );
}
