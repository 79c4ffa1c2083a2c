import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BROADCAST_SPREAD_MS } from '@/lib/queries/updates';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { buildFileItem } from '../../../dev/fixtures/files';
import { generateId } from '../../../dev/fixtures/ids';
import { buildArticle, buildImageUrl } from '../../../dev/fixtures/knowledge';
import { buildNotification, buildNotificationPage } from '../../../dev/fixtures/notifications';
import { buildPage } from '../../../dev/fixtures/pages';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { emitFrames, renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';
import { advanceTime } from '../../../dev/testing/renderApp';

const LOOKUP_OPERATION = 'POST /withdrawals/lookup';
const [club, choir] = [buildMembership(), buildMembership()];
const article = buildArticle({ bodyHtml: `<img src="${buildImageUrl()}">` });
const ARTICLE_URL = `/knowledge/articles/${article.id}`;
const file = buildFileItem();
const articleTarget = { targetType: 'article', targetId: article.id };
const bellPage = buildNotificationPage([
  buildNotification({ ...articleTarget, title: 'Published' }),
  buildNotification({ ...articleTarget, title: 'Cancelled', isCancellation: true }),
]);

function buildFrame(id = null) {
  return { event: 'withdrawal', tenantId: club.tenantId, id };
}

/** Opens and leaves `url`, then withdraws the article and the file on the server. */
async function cacheAndWithdraw(url = ARTICLE_URL) {
  const app = await renderSettledApp({
    url,
    account: buildAccount({ memberships: [club, choir] }),
    replies: {
      'GET /articles/{id}': article,
      'GET /files/{id}': file,
      'GET /notifications': bellPage,
    },
  });
  await advanceTime(BROADCAST_SPREAD_MS);
  await runAndSettle(() => router.replace('/profile'));
  app.backend.setReply(LOOKUP_OPERATION, { withdrawnIds: [article.id] });
  app.backend.setReply('POST /files/lookup', buildPage([]));
  app.backend.setReply('GET /articles/{id}', buildErrorReply(404, 'not_found'));
  return app;
}

async function canOpenArticleOffline(services) {
  await runAndSettle(() => services.networkMonitor.setConnected(false));
  await runAndSettle(() => router.navigate(ARTICLE_URL));
  return screen.queryByTestId('HtmlView') !== null;
}

it('keeps a guide that the member can still see', async () => {
  const { services, backend } = await cacheAndWithdraw();
  backend.setReply(LOOKUP_OPERATION, { withdrawnIds: [] });

  await emitFrames(services, buildFrame());

  expect(await canOpenArticleOffline(services)).toBe(true);
});

it.each([
  ['the member leaves its group', buildFrame()],
  ['it is withdrawn', buildFrame(article.id)],
  ['the socket connects', { event: 'ready' }],
])('drops a hidden guide when %s', async (_, frame) => {
  const { services } = await cacheAndWithdraw();

  await emitFrames(services, frame);

  expect(await canOpenArticleOffline(services)).toBe(false);
});

it('drops a guide that has answered 404', async () => {
  const { services } = await cacheAndWithdraw();
  await emitFrames(services, { ...buildFrame(article.id), event: 'update', type: 'article' });

  await runAndSettle(() => router.navigate(ARTICLE_URL));
  await runAndSettle(() => router.back());

  expect(await canOpenArticleOffline(services)).toBe(false);
});

it.each([
  ["a withdrawn guide's images", ARTICLE_URL],
  ['an offline file', `/files/${file.id}`],
])('deletes %s', async (_, url) => {
  const { services } = await cacheAndWithdraw(url);
  expect(services.fileStore.fileSizes.size).toBe(1);

  await emitFrames(services, buildFrame());

  expect(services.fileStore.fileSizes.size).toBe(0);
});

it('sends no request about an item that is not cached', async () => {
  const { services, backend } = await cacheAndWithdraw();
  const requestCount = backend.listRequests().length;

  await emitFrames(services, buildFrame(generateId()));

  expect(backend.listRequests()).toHaveLength(requestCount);
});

describe('the cached bell', () => {
  async function openOfflineAfterWithdrawal() {
    const { services } = await cacheAndWithdraw('/notifications');
    await emitFrames(services, buildFrame(article.id));
    await runAndSettle(() => services.networkMonitor.setConnected(false));
    await runAndSettle(() => router.navigate('/notifications'));
  }

  it('drops the text of a withdrawn item', async () => {
    await openOfflineAfterWithdrawal();

    expect(screen.getByText('No longer available.')).toBeOnTheScreen();
    expect(screen.queryByText('Published')).toBeNull();
  });

  it('keeps the text of a cancellation', async () => {
    await openOfflineAfterWithdrawal();

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  });
});

describe('while another organisation is active', () => {
  it('drops a stored guide', async () => {
    const { services, session } = await cacheAndWithdraw();
    const readCache = () => session.getMembershipStorage(club.id).getItem('queries');
    await runAndSettle(() => session.selectTenant(choir.tenantId));
    await advanceTime(BROADCAST_SPREAD_MS);
    expect(await readCache()).toContain(article.title);

    await emitFrames(services, buildFrame());
    await advanceTime(BROADCAST_SPREAD_MS);

    expect(await readCache()).not.toContain(article.title);
  });

  it('deletes an offline file', async () => {
    const { services, session } = await cacheAndWithdraw(`/files/${file.id}`);
    await runAndSettle(() => session.selectTenant(choir.tenantId));
    expect(services.fileStore.fileSizes.size).toBe(1);

    await emitFrames(services, buildFrame());

    expect(services.fileStore.fileSizes.size).toBe(0);
  });
});
