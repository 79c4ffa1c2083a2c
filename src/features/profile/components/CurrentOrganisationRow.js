import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TenantLogo } from '@/components/TenantLogo';
import { CountBadge, Icon, ListRow } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { useSessionState, useTenant } from '@/lib/session/hooks';
import { listActiveMemberships, listInvitations } from '@/lib/session/selectors';

function selectUnreadCountElsewhere({ account, activeTenantId }) {
  return listActiveMemberships(account)
    .filter(({ tenantId }) => tenantId !== activeTenantId)
    .reduce((total, { unreadCount }) => total + unreadCount, 0);
}

/** Opens the switcher. Its badge counts invitations, or else other organisations' unread entries. */
export function CurrentOrganisationRow() {
  const { t } = useTranslation();
  const tenant = useTenant();
  const unreadCount = useSessionState(selectUnreadCountElsewhere);
  const invitationCount = useSessionState(({ account }) => listInvitations(account).length);
  const subtitle =
    invitationCount > 0
      ? t('profile.newInvitations', { count: invitationCount })
      : t('profile.switchOrganisation');
  return (
    <ListRow
      title={tenant.name}
      subtitle={subtitle}
      label={joinDetails(
        tenant.name,
        subtitle,
        unreadCount > 0 && t('profile.unreadElsewhere', { count: unreadCount }),
      )}
      leading={<TenantLogo tenant={tenant} />}
      trailing={
        <>
          <CountBadge count={invitationCount || unreadCount} />
          <Icon name="chevron-right" color="textMuted" />
        </>
      }
      onPress={() => router.navigate('/settings/organisations')}
    />
  );
}
