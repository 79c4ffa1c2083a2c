import { MAX_CACHE_LENGTH, serializeBoundedCache } from './persistence';

it('drops the oldest query when the cache exceeds MAX_CACHE_LENGTH', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({
    queryKey: [dataUpdatedAt],
    state: { data, dataUpdatedAt },
  }));

  const { clientState } = JSON.parse(serializeBoundedCache({ clientState: { queries } }));

  expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([[3], [2]]);
});
