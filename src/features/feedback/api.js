import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { useApiMutation } from '@/lib/api/useApiMutation';
import { uploadAttachment } from '@/lib/files/uploads';
import { useApi, useSession } from '@/lib/session/hooks';
import { useServices } from '@/services/ServicesContext';

function describeInstallation() {
  return {
    appVersion: Constants.expoConfig?.version,
    platform: `${Platform.OS} ${Platform.Version}`,
  };
}

/** `mutate` takes `{id, channel, message, screenshot}`. */
export function useSendFeedbackMutation({ onSuccess }) {
  const api = useApi();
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
    meta: { hasOwnErrorDisplay: true },
  });
}
