import { MAX_ITEM_COUNT, readItemImages, storeItemImages } from './itemImages';
import { buildImageUrl } from '../../../dev/fixtures/knowledge';
import { createMemoryStorage } from '../../../dev/services/storage';
import { createFakeFileStore } from '../../../dev/testing/fakeFileStore';
import { createJsonStorage } from '../data/jsonStorage';

let services, membership;

beforeEach(() => {
  services = { apiUrl: 'http://127.0.0.1', fileStore: createFakeFileStore() };
  membership = {
    membershipId: 'membership',
    storage: createJsonStorage(createMemoryStorage()),
    api: { runAuthorized: (send) => send({}) },
  };
});

it('downloads an image once although its URL is signed again', async () => {
  await storeItemImages(services, membership, 'post', [buildImageUrl({ expiry: 1 })]);

  await storeItemImages(services, membership, 'post', [buildImageUrl({ expiry: 2 })]);

  expect(services.fileStore.downloads).toHaveLength(1);
});

it('evicts the least recently shown item past MAX_ITEM_COUNT', async () => {
  for (let index = 0; index <= MAX_ITEM_COUNT; index += 1) {
    await storeItemImages(services, membership, `post${index}`, [buildImageUrl({ id: 'cover' })]);
  }

  expect(await readItemImages(services, membership, 'post0', ['cover'])).toEqual({});
  expect(services.fileStore.fileSizes.size).toBe(MAX_ITEM_COUNT);
});
