import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { navigateHome } from '@/lib/navigation/navigation';
import { useSession } from '@/lib/session/hooks';

import { InviteLinkCard } from '../components/InviteLinkCard';
import { OrganisationList } from '../components/OrganisationList';

export function OrganisationSwitcherScreen() {
  const { t } = useTranslation();
  const { invite } = useLocalSearchParams();
  const { selectTenant, syncWithServer } = useSession();

  useEffect(() => {
    syncWithServer();
  }, [syncWithServer]);

  function switchTenant(tenantId) {
    navigateHome();
    selectTenant(tenantId);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={t('profile.organisations.eyebrow')}
          title={t('profile.organisations.title')}
        />
      }
    >
      <ScrollContent>
        {Boolean(invite) && <InviteLinkCard inviteCode={String(invite)} />}
        <OrganisationList onSelect={switchTenant} />
      </ScrollContent>
    </Screen>
  );
}
