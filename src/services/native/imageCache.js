import { Image } from 'expo-image';

export function createImageCache() {
  return { clearImages: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]) };
}
