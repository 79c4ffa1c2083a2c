import { cacheEntryDetails, isKnownEntry } from '@/lib/queries/agenda';
import { useScreenQuery } from '@/lib/queries/hooks';
import { HOME_KEY } from '@/lib/queries/queryKeys';
import { useApi } from '@/lib/session/hooks';

/** Patches and withdrawals find an item by the `type` and `id` of its entry. */
function buildPostEntry(post) {
  return { type: 'post', id: post.id, detail: post };
}

export function useHomeQuery() {
  const api = useApi();
  return useScreenQuery({
    queryKey: HOME_KEY,
    async queryFn({ client }) {
      const requestedAt = Date.now();
      const { posts, ...home } = await api.get('/home');
      const entries = home.entries.filter(isKnownEntry);
      const replyEntries = home.replyEntries.filter(isKnownEntry);
      cacheEntryDetails(client, [...entries, ...replyEntries], requestedAt);
      return { ...home, entries, replyEntries, postEntries: posts.map(buildPostEntry) };
    },
  });
}
