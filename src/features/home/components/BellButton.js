import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { useSessionState } from '@/lib/session/hooks';
import { selectActiveMembership } from '@/lib/session/selectors';

/** Until `home` has loaded, the count is the stored account's. */
export function BellButton({ home }) {
  const { t } = useTranslation();
  const membership = useSessionState(selectActiveMembership);
  const unreadCount = home?.unreadNotificationCount ?? membership?.unreadCount;
  const countText = unreadCount > 0 && t('common.unreadCount', { count: unreadCount });
  return (
    <IconButton
      icon="bell"
      label={joinDetails(t('home.notifications'), countText)}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
