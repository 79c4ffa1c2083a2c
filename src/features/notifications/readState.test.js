import { router } from 'expo-router';

import { buildAccount, buildMembership } from '../../../dev/fixtures/account';
import { generateId } from '../../../dev/fixtures/ids';
import { buildPost } from '../../../dev/fixtures/news';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { renderSettledApp, runAndSettle } from '../../../dev/testing/notifications';

const READ_OPERATION = 'POST /notifications/{id}/read';

const post = buildPost({ isRead: true });
const entry = { id: generateId(), targetType: 'post', targetId: post.id };
const otherEntry = { ...entry, id: generateId(), targetId: generateId() };

/** Returns the paths of the requests that mark an entry read. */
async function openPost(unreadEntries, reply = post) {
  const membership = buildMembership({ unreadEntries, unreadCount: unreadEntries.length });
  const { backend } = await renderSettledApp({
    account: buildAccount({ memberships: [membership] }),
    replies: { 'GET /posts/{id}': reply, [READ_OPERATION]: null },
  });
  await runAndSettle(() => router.navigate(`/news/${post.id}`));
  return backend.listRequests(READ_OPERATION).map(({ pathname }) => pathname);
}

it('marks only the entries of an opened item read', async () => {
  expect(await openPost([entry, otherEntry])).toEqual([`/notifications/${entry.id}/read`]);
});

it('sends no request for an item with no unread entry', async () => {
  expect(await openPost([otherEntry])).toEqual([]);
});

it('leaves the entry unread when its item fails to load', async () => {
  expect(await openPost([entry], buildErrorReply(503, 'service_unavailable'))).toEqual([]);
});
