import { QueryClient } from '@tanstack/react-query';

import { cacheEntryDetails } from './agenda';
import { getDetailKey, queryKeys } from './queryKeys';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import { ApiError } from '../api/ApiError';

it('keeps a 404 that arrived after the entries were requested', async () => {
  const entry = buildAgendaEntry('meeting', buildMeeting());
  const queryKey = getDetailKey(queryKeys.meetings, entry.id);
  const queryClient = new QueryClient();
  const requestedAt = Date.now() - 1000;
  const queryFn = () => Promise.reject(new ApiError('not_found', { status: 404 }));
  await queryClient.prefetchQuery({ queryKey, queryFn, gcTime: Infinity });

  cacheEntryDetails(queryClient, [entry], requestedAt);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
