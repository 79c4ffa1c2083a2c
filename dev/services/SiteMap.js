export function SiteMap() {
  return null;
}
