// Offline copies of the images of posts and articles. Their signed URLs expire within 30 minutes.

import { downloadAuthorizedFile } from './downloads';

const INDEX_KEY = 'imageItemIds';
export const MAX_ITEM_COUNT = 100;

function getDirectory(membershipId, itemId) {
  return `${membershipId}/images/${itemId}`;
}

/** A signed `url` ends in `<tenant id>.<image id>.<expiry>.<signature>`. */
export function getImageId(url) {
  return url.split('/').at(-1).split('.')[1];
}

function getPath(membershipId, itemId, imageId) {
  return `${getDirectory(membershipId, itemId)}/${imageId}.jpg`;
}

export function deleteItemImages(fileStore, membershipId, itemId) {
  return fileStore.deleteDirectory(getDirectory(membershipId, itemId));
}

/** Returns data URLs by image id, for those of `imageIds` that are stored. */
export async function readItemImages({ fileStore }, { membershipId }, itemId, imageIds) {
  const dataUrls = {};
  for (const imageId of imageIds) {
    const path = getPath(membershipId, itemId, imageId);
    if ((await fileStore.getSize(path)) === null) continue;
    dataUrls[imageId] = `data:image/jpeg;base64,${await fileStore.readBase64(path)}`;
  }
  return dataUrls;
}

/** Downloads the missing ones of `urls`, and keeps the MAX_ITEM_COUNT items last shown. */
export async function storeItemImages(services, { api, membershipId, storage }, itemId, urls) {
  const { apiUrl, fileStore } = services;
  const otherIds = ((await storage.readValue(INDEX_KEY)) ?? []).filter((id) => id !== itemId);
  const itemIds = [itemId, ...otherIds];
  for (const id of itemIds.slice(MAX_ITEM_COUNT)) {
    await deleteItemImages(fileStore, membershipId, id);
  }
  await storage.writeValue(INDEX_KEY, itemIds.slice(0, MAX_ITEM_COUNT));

  for (const url of urls) {
    const path = getPath(membershipId, itemId, getImageId(url));
    if ((await fileStore.getSize(path)) !== null) continue;
    await downloadAuthorizedFile(services, api, { apiPath: url.slice(apiUrl.length), path });
  }
}
