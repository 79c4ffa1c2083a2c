import { Image } from 'expo-image';

import { createImageCache } from './imageCache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

it.each(['clearDiskCache', 'clearMemoryCache'])('clearImages calls %s', async (methodName) => {
  await createImageCache().clearImages();

  expect(Image[methodName]).toHaveBeenCalledTimes(1);
});
