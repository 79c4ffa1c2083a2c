import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { useApi, useSession } from '@/lib/session/hooks';
import { triggerLightHaptic } from '@/lib/ui/haptics';
import { useServices } from '@/services/ServicesContext';

export const ARRIVAL_TIMEOUT_MS = 20_000;

// The query cache keeps the time of the last arrival across a restart.
const ARRIVAL_KEY = ['deliveryTestArrival'];

/**
 * Sends a test and watches for its push. The server's `result` says only that the push was
 * accepted; `arrivedAt` is set once this phone has received it.
 */
export function useDeliveryTest() {
  const api = useApi();
  const { deviceReports } = useSession();
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const { data: arrivedAt } = useQuery({ queryKey: ARRIVAL_KEY, queryFn: skipToken });
  const [result, setResult] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const mutation = useApiMutation({
    mutationFn: () => api.post('/notifications/test'),
    onMutate() {
      queryClient.setQueryData(ARRIVAL_KEY, null);
      setResult(null);
      setHasTimedOut(false);
    },
    async onSuccess(response) {
      setResult(response);
      // The server drops a token that the relay refuses, so the next foreground sends it again.
      if (response.pushStatus !== 'accepted') await deviceReports.clearReports();
    },
  });
  const isAwaitingPush = result?.pushStatus === 'accepted' && !arrivedAt && !hasTimedOut;

  useEffect(() => {
    return pushGateway.onReceive(({ isTest }) => {
      if (!isTest) return;
      triggerLightHaptic();
      queryClient.setQueryData(ARRIVAL_KEY, new Date().toISOString());
    });
  }, [pushGateway, queryClient]);

  useEffect(() => {
    if (!isAwaitingPush) return undefined;
    const timeoutId = setTimeout(() => setHasTimedOut(true), ARRIVAL_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isAwaitingPush]);

  return {
    sendTest: () => mutation.mutate(),
    isPending: mutation.isPending || isAwaitingPush,
    result,
    arrivedAt,
  };
}
