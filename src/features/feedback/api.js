import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { uploadAttachment } from '@/lib/files/uploads';
import { useDetailQuery, useListQuery } from '@/lib/queries/hooks';
import { invalidateTarget } from '@/lib/queries/invalidation';
import { getListKey } from '@/lib/queries/queryKeys';
import { useApi, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

export function useSentFeedbackQuery() {
  return useListQuery(getListKey('feedback'), '/feedback');
}

export function useFeedbackQuery(id) {
  return useDetailQuery('feedback', '/feedback/{id}', id, { startsFromList: true });
}

function describeInstallation() {
  return {
    appVersion: Constants.expoConfig?.version,
    platform: `${Platform.OS} ${Platform.Version}`,
  };
}

/** `mutate` takes `{id, channel, message, screenshot}`. */
export function useSendFeedbackMutation({ onSuccess }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const services = useServices();
  const { connection } = useSession();
  return useApiMutation({
    async mutationFn({ screenshot, ...fields }) {
      const screenshotUrl =
        screenshot && (await uploadAttachment({ services, connection, api }, screenshot));
      const installation = fields.channel === 'app_maker' ? describeInstallation() : {};
      return api.post('/feedback', { body: { ...fields, ...installation, screenshotUrl } });
    },
    onSuccess,
    onSettled(feedback, error, { id }) {
      invalidateTarget(queryClient, 'feedback', id);
    },
    meta: { hasOwnErrorDisplay: true },
  });
}
