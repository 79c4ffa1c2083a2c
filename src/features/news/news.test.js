import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHome } from '../../../dev/fixtures/home';
import { generateId } from '../../../dev/fixtures/ids';
import { buildImageUrl } from '../../../dev/fixtures/knowledge';
import { buildPost, buildPostPage } from '../../../dev/fixtures/news';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

const posts = ['River closed', 'Regatta entries', 'New blades'].map((title) =>
  buildPost({ title }),
);
const holdReply = () => new Promise(() => {});

async function renderNewsFromHome(replies) {
  const app = renderApp({
    replies: {
      'GET /home': buildHome({ badgeCounts: { news: 3 } }),
      'GET /posts': buildPostPage(posts),
      'GET /posts/{id}': posts[0],
      'POST /posts/{id}/read': holdReply,
      'POST /posts/read-all': holdReply,
      ...replies,
    },
  });
  fireEvent.press(await screen.findByLabelText(/^News.*3/));
  await screen.findByText('River closed');
  return app;
}

async function openFirstPost() {
  fireEvent.press(screen.getByText('River closed'));
  await screen.findByTestId('HtmlView');
}

it('labels only unread posts as unread', async () => {
  await renderNewsFromHome({
    'GET /posts': buildPostPage([posts[0], buildPost({ isRead: true })]),
  });

  expect(screen.getAllByLabelText(/^Unread/)).toHaveLength(1);
});

it('lowers the badge on Home before the server confirms the read', async () => {
  await renderNewsFromHome();
  await openFirstPost();

  act(() => router.dismissAll());

  expect(await screen.findByLabelText(/^News.*2/)).toBeOnTheScreen();
});

it('marks a post read once when a link opens it', async () => {
  const { backend } = renderApp({
    url: `/news/${posts[0].id}`,
    replies: { 'GET /posts/{id}': posts[0], 'POST /posts/{id}/read': null },
  });
  await screen.findByTestId('HtmlView');
  await advanceTime(1000);

  expect(backend.listRequests('POST /posts/{id}/read')).toHaveLength(1);
});

it('sends no read for a post that is already read', async () => {
  const { backend } = await renderNewsFromHome({
    'GET /posts': buildPostPage([{ ...posts[0], isRead: true }]),
  });

  await openFirstPost();

  expect(backend.listRequests('POST /posts/{id}/read')).toEqual([]);
});

it('sends no read for a post that fails to load', async () => {
  const { backend } = await renderNewsFromHome({
    'GET /posts/{id}': buildErrorReply(503, 'service_unavailable'),
  });

  fireEvent.press(screen.getByText('River closed'));

  await screen.findByText(/short break/);
  expect(backend.listRequests('POST /posts/{id}/read')).toEqual([]);
});

it('embeds the stored cover when a post is opened again', async () => {
  const coverImage = { id: generateId(), url: buildImageUrl(), width: 2, height: 1 };
  await renderNewsFromHome({ 'GET /posts/{id}': { ...posts[0], coverImage } });
  await openFirstPost();
  act(() => router.back());
  await advanceTime(1000);

  await openFirstPost();

  expect(screen.getByTestId('HtmlView').props.html).toContain('src="data:image/jpeg;base64,');
});

it('clears every unread mark at once on Mark all read', async () => {
  await renderNewsFromHome();

  fireEvent.press(screen.getByLabelText('Mark all read'));

  await screen.findByText('All caught up');
  expect(screen.queryByLabelText(/^Unread/)).toBeNull();
});

it('restores the unread count when Mark all read fails', async () => {
  const errorReply = buildErrorReply(503, 'service_unavailable');
  const { backend } = await renderNewsFromHome({ 'POST /posts/read-all': errorReply });
  backend.setReply('GET /posts', errorReply);

  fireEvent.press(screen.getByLabelText('Mark all read'));

  await screen.findByText(/short break/);
  expect(await screen.findByText('3 unread')).toBeOnTheScreen();
});

it('renders No longer available for a deleted post', async () => {
  renderApp({
    url: `/news/${posts[0].id}`,
    replies: { 'GET /posts/{id}': buildErrorReply(404, 'not_found') },
  });

  expect(await screen.findByText('No longer available.')).toBeOnTheScreen();
});
