import { useLanguageChangeEffect } from '@/lib/locale/useLanguage';
import { useSession } from '@/lib/session/hooks';

/** Invalidates every cache after a change of language, because the server renders some text. */
export function LanguageRuntime() {
  const session = useSession();

  useLanguageChangeEffect(() => {
    // Any signed-in request reports the language for pushes and e-mails.
    session.syncWithServer();
    for (const { id } of session.listMemberships()) {
      const { queryClient, restoration } = session.queryCaches.getCache(id);
      restoration.then(() => queryClient.invalidateQueries());
    }
  });

  return null;
}
