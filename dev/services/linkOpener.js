/** Records what a phone would open outside the app. */
export function createLinkOpener() {
  const openedUrls = [];
  async function openUrl(url) {
    openedUrls.push(url);
  }
  return { openedUrls, openUrl, openSettings: () => openUrl('app-settings:') };
}
