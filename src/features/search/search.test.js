import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_RECENT_SEARCH_COUNT, prependSearch } from './useRecentSearches';
import { buildSearchResponse, buildSearchResult } from '../../../dev/fixtures/search';
import { buildErrorReply } from '../../../dev/testing/fakeBackend';
import { advanceTime, renderApp } from '../../../dev/testing/renderApp';

function renderSearch(reply = buildSearchResponse()) {
  return renderApp({ url: '/search', replies: { 'GET /search': reply } });
}

async function enterQuery(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Search'), text);
  await advanceTime(200);
}

it('keeps the newer results when an older response arrives late', async () => {
  renderSearch(async ({ query: { q } }) => {
    await new Promise((resolve) => setTimeout(resolve, q === 'ca' ? 8000 : 0));
    return buildSearchResponse([buildSearchResult({ title: `Result for ${q}` })]);
  });
  await enterQuery('ca');
  await enterQuery('cafe');
  await screen.findByText('Result for cafe');

  await advanceTime(8000);

  expect(screen.getByText(/^Result for/)).toHaveTextContent('Result for cafe');
});

it('sends no request for a query of only spaces', async () => {
  const { backend } = renderSearch();

  await enterQuery('   ');

  expect(backend.listRequests('GET /search')).toEqual([]);
});

it('opens the detail route of a result', async () => {
  const result = buildSearchResult({ type: 'event' });
  renderSearch(buildSearchResponse([result]));
  await enterQuery('safe');

  fireEvent.press(await screen.findByText(result.title));

  expect(screen).toHavePathname(`/events/${result.id}`);
});

it('requests one type after More', async () => {
  const { backend } = renderSearch(buildSearchResponse([buildSearchResult()], ['article']));
  await enterQuery('safe');

  fireEvent.press(await screen.findByText('More in Knowledge base'));

  await screen.findByText('Back to all results');
  expect(backend.listRequests('GET /search').at(-1).query).toEqual({ q: 'safe', type: 'article' });
});

it('requests all types again when the text changes after More', async () => {
  const { backend } = renderSearch(buildSearchResponse([buildSearchResult()], ['article']));
  await enterQuery('safe');
  fireEvent.press(await screen.findByText('More in Knowledge base'));
  await screen.findByText('Back to all results');

  await enterQuery('regatta');

  expect(backend.listRequests('GET /search').at(-1).query).toEqual({ q: 'regatta' });
});

it('names the query when nothing matches', async () => {
  renderSearch(buildSearchResponse([]));

  await enterQuery('zebra');

  expect(await screen.findByText('Nothing found for “zebra”')).toBeOnTheScreen();
});

it('replaces earlier results with the error of a failed search', async () => {
  const { backend } = renderSearch();
  await enterQuery('safe');
  await screen.findByText('Safety');
  backend.setReply('GET /search', buildErrorReply(503, 'service_unavailable'));

  await enterQuery('zebra');

  expect(await screen.findByText('We couldn’t search just now')).toBeOnTheScreen();
  expect(screen.queryByText('Safety')).toBeNull();
});

it('lists a submitted search before typing, after a restart', async () => {
  const { services, unmount } = renderSearch();
  await enterQuery(' regatta ');
  fireEvent(screen.getByPlaceholderText('Search'), 'submitEditing');
  unmount();

  renderApp({ url: '/search', services });

  expect(await screen.findByText('regatta')).toBeOnTheScreen();
});

it('moves a repeated search to the front, ignoring case', () => {
  expect(prependSearch(['boat', 'cafe'], 'Cafe')).toEqual(['Cafe', 'boat']);
});

it('drops the oldest search beyond MAX_RECENT_SEARCH_COUNT', () => {
  const searches = Array.from({ length: MAX_RECENT_SEARCH_COUNT }, (_, index) => String(index));

  expect(prependSearch(searches, 'new')).toEqual(['new', ...searches.slice(0, -1)]);
});
