import { QueryClient } from '@tanstack/react-query';

import { AGENDA_KEY, getDetailKey, getListKey } from './queryKeys';
import { fetchWithdrawnIds, MAX_TARGET_COUNT, removeFromQueries } from './withdrawals';

const [withdrawn, visible] = [{ id: 'withdrawn' }, { id: 'visible' }];
const buildEntries = (items) => items.map((item) => ({ ...item, type: 'event' }));
const COLLECTIONS = [
  ['a list', getListKey('event'), (results) => ({ pages: [{ results }] })],
  ['the agenda', AGENDA_KEY, (items) => ({ entries: buildEntries(items) })],
  ['search results', ['search', 'regatta'], (items) => ({ results: buildEntries(items) })],
];

function buildQuery(queryKey, data) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKey, data);
  return queryClient.getQueryCache().find({ queryKey });
}

async function listSentBatches(queries) {
  const post = jest.fn(async () => ({ withdrawnIds: [] }));
  await fetchWithdrawnIds({ post }, queries);
  return post.mock.calls.map(([, { body }]) => body.targets);
}

describe.each(COLLECTIONS)('%s', (_, queryKey, buildData) => {
  it('has its items looked up', async () => {
    const query = buildQuery(queryKey, buildData([visible]));

    expect(await listSentBatches([query])).toEqual([[{ type: 'event', id: visible.id }]]);
  });

  it('loses a withdrawn item', () => {
    const query = buildQuery(queryKey, buildData([withdrawn, visible]));

    removeFromQueries([query], [withdrawn.id]);

    expect(query.state.data).toEqual(buildData([visible]));
  });
});

it('replaces a withdrawn detail with a 404', () => {
  const query = buildQuery(getDetailKey('event', withdrawn.id), withdrawn);

  removeFromQueries([query], [withdrawn.id]);

  expect(query.state).toMatchObject({ data: undefined, error: { status: 404 } });
});

it('sends the target of a bell entry, not its own id', async () => {
  const entry = { id: 'entry', targetType: 'post', targetId: visible.id };
  const query = buildQuery(getListKey('notification'), { pages: [{ results: [entry] }] });

  expect(await listSentBatches([query])).toEqual([[{ type: 'post', id: visible.id }]]);
});

it('splits a lookup at MAX_TARGET_COUNT', async () => {
  const results = Array.from({ length: MAX_TARGET_COUNT + 1 }, (_, index) => ({ id: `${index}` }));

  const batches = await listSentBatches([buildQuery(getListKey('post'), { pages: [{ results }] })]);

  expect(batches.map(({ length }) => length)).toEqual([MAX_TARGET_COUNT, 1]);
});
