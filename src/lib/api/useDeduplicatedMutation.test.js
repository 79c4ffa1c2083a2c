import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '@/services/ServicesContext';

import { useDeduplicatedMutation } from './useDeduplicatedMutation';
import { generateId } from '../../../dev/fixtures/ids';

const holdRequest = () => new Promise(() => {});
const failRequest = () => Promise.reject(new Error('The response was lost'));
const GUEST = { name: 'Sam Reed' };

beforeEach(() => jest.useFakeTimers());

function renderMutation(sendRequest) {
  const mutationFn = jest.fn(sendRequest);
  const queryClient = new QueryClient();
  const { result } = renderHook(() => useDeduplicatedMutation({ mutationFn }), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ generateUuid: generateId }}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  return {
    getClientId: (content) => result.current.getClientId(content),
    listSentVariables: () => mutationFn.mock.calls.map(([variables]) => variables),
    mutateAll: (...variablesList) =>
      act(() => {
        variablesList.forEach((variables) => result.current.mutate(variables));
        return jest.advanceTimersByTimeAsync(0);
      }),
  };
}

describe('mutate', () => {
  it('ignores a repeat of the pending variables', async () => {
    const { mutateAll, listSentVariables } = renderMutation(holdRequest);

    await mutateAll(GUEST, { ...GUEST });

    expect(listSentVariables()).toEqual([GUEST]);
  });

  it('sends each of several alternating changes', async () => {
    const { mutateAll, listSentVariables } = renderMutation(holdRequest);

    await mutateAll(true, false, true);

    expect(listSentVariables()).toEqual([true, false, true]);
  });

  it('sends the same variables again after a failure', async () => {
    const { mutateAll, listSentVariables } = renderMutation(failRequest);
    await mutateAll(GUEST);

    await mutateAll(GUEST);

    expect(listSentVariables()).toEqual([GUEST, GUEST]);
  });
});

describe('getClientId', () => {
  it('reuses the id for the same content after a failure', async () => {
    const { mutateAll, getClientId } = renderMutation(failRequest);
    const id = getClientId(GUEST);

    await mutateAll({ id, ...GUEST });

    expect(getClientId({ ...GUEST })).toBe(id);
  });

  it('returns a new id for other content after a failure', async () => {
    const { mutateAll, getClientId } = renderMutation(failRequest);
    const id = getClientId(GUEST);

    await mutateAll({ id, ...GUEST });

    expect(getClientId({ name: 'Kim Lee' })).not.toBe(id);
  });

  it('returns a new id for the same content after a success', async () => {
    const { mutateAll, getClientId } = renderMutation(async () => null);
    const id = getClientId(GUEST);

    await mutateAll({ id, ...GUEST });

    expect(getClientId(GUEST)).not.toBe(id);
  });
});
