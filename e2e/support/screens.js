import { readdirSync } from 'node:fs';

// These screens draw their text in an iframe.
export const RICH_TEXT_ROUTES = ['/news/[id]', '/knowledge/articles/[id]'];

/** Navigates to `path` without a page load, after closing the screens above the tabs. */
export async function openScreen(page, path) {
  await page.evaluate((href) => {
    const { router } = window.foyerDev;
    if (router.canDismiss()) router.dismissAll();
    router.navigate(href);
  }, path);
  await page.waitForURL(path);
}

/** Returns the route of every member screen in app/(app), such as '/events/[id]'. */
export function listMemberRoutes() {
  return readdirSync('app/(app)', { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('_layout.js'))
    .map((path) => `/${path.replace('(tabs)/', '').replace(/\/?index\.js$|\.js$/, '')}`);
}

function getLabel(item) {
  return (
    item.title ??
    item.name ??
    item.resourceName ??
    item.formTitle ??
    item.visitorName ??
    item.message
  );
}

function buildScreen(route, text, path = route) {
  return { route, path, text };
}

function buildItemScreen(route, item, text = getLabel(item)) {
  return buildScreen(route, text, route.replace('[id]', item.id));
}

/**
 * Returns `{route, path, text}` for every screen of `member`, where `text` shows once the screen
 * has its data. Details come before the lists that would cache them. Tasks comes before the screens
 * that read its agenda for clashes.
 */
export async function listMemberScreens(member) {
  const fetchPage = (apiPath) => member.callApi('GET', apiPath);
  const fetchFirstItem = async (apiPath) => (await fetchPage(apiPath)).results[0];

  async function buildModuleScreens(apiPath, listRoute, detailRoute = `${listRoute}/[id]`) {
    const item = await fetchFirstItem(apiPath);
    return [buildItemScreen(detailRoute, item), buildScreen(listRoute, getLabel(item))];
  }

  const category = await fetchFirstItem('/categories');
  const article = await fetchFirstItem(`/categories/${category.id}/articles`);
  const [folder] = (await fetchPage('/files')).folders;
  const folderFile = await fetchFirstItem(`/files?folderId=${folder.id}`);
  const challenge = (await fetchPage('/challenges')).results.find(({ total }) => total > 0);
  const leaderboard = await fetchPage(`/challenges/${challenge.id}/leaderboard`);
  const booking = await fetchFirstItem('/bookings');

  return [
    buildScreen('/profile', 'Switch organisation'),
    buildScreen('/tasks', 'Return the club radio'),
    buildScreen('/search', 'What are you looking for?'),
    buildScreen('/feedback', 'To my organisation'),
    ...(await buildModuleScreens('/feedback', '/feedback/sent', '/feedback/[id]')),
    buildScreen('/notifications', 'New task for you'),
    buildScreen('/settings/email', 'Current address'),
    buildScreen('/settings/language', 'Same as my phone'),
    buildScreen('/settings/organisations', 'Member · Current'),
    buildScreen('/settings/notifications', 'Changes to my plans'),
    buildScreen('/settings/notifications/kinds', 'A place comes free'),
    buildScreen('/settings/reminders', 'Remind me'),
    buildScreen('/settings/calendar', 'Subscribe'),
    buildScreen('/settings/offline-files', 'Offline files'),
    buildScreen('/settings/privacy', 'Download my data'),
    buildScreen('/settings/health-data', 'Synced from Health Connect'),
    buildScreen('/settings/delete-data', 'My whole account'),
    ...(await buildModuleScreens('/events', '/events')),
    buildScreen('/events', 'Today', '/events?view=month'),
    ...(await buildModuleScreens('/meetings', '/meetings')),
    ...(await buildModuleScreens('/resources', '/bookings', '/bookings/resources/[id]')),
    buildItemScreen('/bookings/[id]', booking),
    buildScreen('/bookings', booking.resourceName, '/bookings?view=mine'),
    ...(await buildModuleScreens('/posts', '/news')),
    buildItemScreen('/knowledge/articles/[id]', article),
    buildItemScreen('/knowledge/categories/[id]', category, article.title),
    buildScreen('/knowledge', category.name),
    ...(await buildModuleScreens('/files', '/files')),
    buildItemScreen('/files/folders/[id]', folder, folderFile.name),
    buildItemScreen('/forms/submissions/[id]', await fetchFirstItem('/submissions')),
    buildItemScreen('/forms/fill/[id]', (await fetchPage('/forms')).results[1]),
    ...(await buildModuleScreens('/forms', '/forms')),
    ...(await buildModuleScreens('/assets', '/my-assets')),
    ...(await buildModuleScreens('/visits', '/visits')),
    buildScreen('/locations', getLabel(await fetchFirstItem('/sites'))),
    buildItemScreen('/challenges/[id]', challenge),
    buildScreen('/challenges', challenge.title),
    // Only the challenge's screen links here, so the challenge is cached by then.
    buildItemScreen(
      '/challenges/[id]/leaderboard',
      challenge,
      leaderboard.results.find(({ isOwn }) => !isOwn).name,
    ),
    buildScreen('/', 'Next up'),
  ];
}
