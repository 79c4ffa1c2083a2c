import { useTranslation } from 'react-i18next';

import { TenantLogo } from '@/components/TenantLogo';
import { CountBadge, Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';
import { useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships, listInvitations } from '@/lib/session/selectors';

import { InvitationCard } from './InvitationCard';

const LOGO_SIZE = 52;

function MembershipRow({ membership, isCurrent, onSelect }) {
  const { t } = useTranslation();
  const { tenant, role, unreadCount } = membership;
  const subtitle = joinDetails(
    t(`profile.organisations.${role}`),
    isCurrent && t('profile.organisations.current'),
  );
  return (
    <ListRow
      title={tenant.name}
      subtitle={subtitle}
      label={joinDetails(
        tenant.name,
        subtitle,
        unreadCount && t('common.unreadCount', { count: unreadCount }),
      )}
      leading={<TenantLogo tenant={tenant} size={LOGO_SIZE} />}
      trailing={
        <>
          <CountBadge count={unreadCount} />
          {isCurrent ? (
            <Icon name="check" color="primaryText" />
          ) : (
            <Icon name="chevron-right" color="textMuted" />
          )}
        </>
      }
      onPress={() => onSelect(tenant.id)}
    />
  );
}

export function OrganisationList({ onSelect }) {
  const { t } = useTranslation();
  const account = useSessionState((state) => state.account);
  const activeTenantId = useSessionState((state) => state.activeTenantId);
  const memberships = listActiveMemberships(account);
  const invitations = listInvitations(account);
  return (
    <>
      {memberships.length > 0 && (
        <RowGroup>
          {memberships.map((membership) => (
            <MembershipRow
              key={membership.id}
              membership={membership}
              isCurrent={membership.tenantId === activeTenantId}
              onSelect={onSelect}
            />
          ))}
        </RowGroup>
      )}
      {invitations.length > 0 && (
        <Section title={t('profile.organisations.invitations')}>
          {invitations.map((membership) => (
            <InvitationCard key={membership.id} membership={membership} logoSize={LOGO_SIZE} />
          ))}
        </Section>
      )}
    </>
  );
}
