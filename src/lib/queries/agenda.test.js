import { QueryClient } from '@tanstack/react-query';

import { cacheEntryDetails, isKnownEntry } from './agenda';
import { getDetailKey } from './queryKeys';
import { buildAgendaEntry } from '../../../dev/fixtures/agenda';
import { buildMeeting } from '../../../dev/fixtures/meetings';
import openApi from '../../../server/openapi.json';
import { ApiError } from '../api/ApiError';

it('knows every entry type in openapi.json', () => {
  const { mapping } =
    openApi.components.schemas.AgendaResponse.properties.results.items.discriminator;

  expect(Object.keys(mapping).filter((type) => !isKnownEntry({ type }))).toEqual([]);
});

it('does not know a target type that is not an entry type', () => {
  expect(isKnownEntry({ type: 'form' })).toBe(false);
});

it('keeps a 404 that arrived after the entries were requested', async () => {
  const entry = buildAgendaEntry('meeting', buildMeeting());
  const queryKey = getDetailKey('meeting', entry.id);
  const queryClient = new QueryClient();
  const requestedAt = Date.now() - 1000;
  const queryFn = () => Promise.reject(new ApiError('not_found', { status: 404 }));
  await queryClient.prefetchQuery({ queryKey, queryFn, gcTime: Infinity });

  cacheEntryDetails(queryClient, [entry], requestedAt);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
