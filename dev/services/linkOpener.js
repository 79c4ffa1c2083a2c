/** Records what a phone would open or share outside the app. */
export function createLinkOpener() {
  const openedUrls = [];
  const sharedUrls = [];
  async function openUrl(url) {
    openedUrls.push(url);
  }
  async function shareUrl(url) {
    sharedUrls.push(url);
  }
  return {
    openedUrls,
    sharedUrls,
    openUrl,
    shareUrl,
    openSettings: () => openUrl('app-settings:'),
  };
}
