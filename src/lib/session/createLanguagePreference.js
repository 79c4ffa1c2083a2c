import { setPreferredLanguage } from '../locale/locale';

const LANGUAGE_KEY = 'language';

function selectPreferredLanguage({ kiosk, visitorLanguage, memberLanguage }) {
  return kiosk ? (visitorLanguage ?? kiosk.tenant.language) : memberLanguage;
}

/**
 * Owns the session's `memberLanguage`, which belongs to the device and outlives a sign-out, and a
 * kiosk's `visitorLanguage`, which is never stored. Null means the phone's or the tenant's language.
 */
export function createLanguagePreference(store, storage) {
  store.subscribe((state) => setPreferredLanguage(selectPreferredLanguage(state)));

  return {
    async restoreMemberLanguage() {
      store.setState({ memberLanguage: await storage.readValue(LANGUAGE_KEY) });
    },
    async saveMemberLanguage(memberLanguage) {
      await storage.writeValue(LANGUAGE_KEY, memberLanguage);
      store.setState({ memberLanguage });
    },
    setVisitorLanguage: (visitorLanguage) => store.setState({ visitorLanguage }),
  };
}
