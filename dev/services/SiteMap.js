/** The preview has no map, like a build without a maps key. */
export function SiteMap({ fallback }) {
  return fallback;
}
