import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { recordUnexpectedError } from '@/lib/api/recordUnexpectedError';
import { getImageId, readItemImages, storeItemImages } from '@/lib/files/itemImages';
import { useIsOffline, useMembership } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

// The server's sanitiser double-quotes every attribute.
const IMAGE_SOURCE_PATTERN = / src="([^"]+\/images\/\w+\.\w+\.[\w.-]+)"/g;

function listImageUrls({ coverUrl, bodyHtml }, apiUrl) {
  const bodyUrls = [...bodyHtml.matchAll(IMAGE_SOURCE_PATTERN)].map(([, url]) => url);
  return [coverUrl, ...bodyUrls].filter((url) => url?.startsWith(`${apiUrl}/images/`));
}

/**
 * Stores the images of `content` for later visits. Returns `content` with the images that are
 * already stored embedded in it, or null while they are read.
 */
export function useOfflineImages(itemId, content) {
  const services = useServices();
  const membership = useMembership();
  const isOffline = useIsOffline();
  const urls = listImageUrls(content, services.apiUrl);
  const imageIds = urls.map(getImageId);

  const { data: dataUrls = {}, isLoading } = useQuery({
    queryKey: ['storedImages', itemId, imageIds],
    queryFn: () => readItemImages(services, membership, itemId, imageIds),
    enabled: imageIds.length > 0,
    // A second read would reload the web view and lose its scroll position.
    staleTime: 'static',
    gcTime: 0,
    meta: { isLocal: true },
  });

  const storeImages = useEffectEvent(async () => {
    try {
      await storeItemImages(services, membership, itemId, urls);
    } catch (error) {
      recordUnexpectedError(services.crashReporter, error);
    }
  });
  const urlsKey = urls.join();
  useEffect(() => {
    if (urlsKey && !isOffline) storeImages();
  }, [urlsKey, isOffline]);

  if (isLoading) return null;
  const resolveUrl = (url) => dataUrls[getImageId(url)] ?? url;
  return {
    ...content,
    coverUrl: content.coverUrl && resolveUrl(content.coverUrl),
    bodyHtml: content.bodyHtml.replace(
      IMAGE_SOURCE_PATTERN,
      (_, url) => ` src="${resolveUrl(url)}"`,
    ),
  };
}
