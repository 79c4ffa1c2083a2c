import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Headline, Screen, ScrollContent } from '@/components/ui';
import { getFirstName } from '@/lib/locale/text';
import { getInviteCode } from '@/lib/navigation/inviteLinks';
import { useSession, useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';
import { showToast } from '@/lib/ui/toast';

import { useRefreshAccountMutation } from '../api';
import { AccountFooter } from '../components/AccountFooter';
import { InviteLinkCard } from '../components/InviteLinkCard';
import { OrganisationList } from '../components/OrganisationList';

function NoMembershipState() {
  const { t } = useTranslation();
  const { store } = useSession();
  const refresh = useRefreshAccountMutation();

  function reportUnchangedAccount() {
    if (store.getState().account.memberships.length === 0)
      showToast(t('profile.organisations.stillNone'));
  }

  return (
    <EmptyState
      icon="key"
      title={t('profile.organisations.noneTitle')}
      message={t('profile.organisations.noneMessage')}
      action={{
        label: t('profile.organisations.checkAgain'),
        isPending: refresh.isPending,
        onPress: () => refresh.mutate(undefined, { onSuccess: reportUnchangedAccount }),
      }}
    />
  );
}

export function OrganisationPickerScreen() {
  const { t } = useTranslation();
  const { selectTenant } = useSession();
  const account = useSessionState((state) => state.account);
  const inviteCode = getInviteCode(useLinkingURL());
  if (!account) return null;

  const hasJoined = listActiveMemberships(account).length > 0;
  const name = getFirstName(account.user.displayName);
  const footer = (
    <>
      <AccountFooter />
      {!hasJoined && (
        <Button
          label={t('profile.deleteData')}
          tone="plain"
          size="small"
          onPress={() => router.navigate('/delete-account')}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent gap={16}>
        <View className="max-h-20 flex-1" />
        {inviteCode && <InviteLinkCard inviteCode={inviteCode} />}
        {account.memberships.length === 0 ? (
          <NoMembershipState />
        ) : (
          <>
            <Headline
              title={
                name ? t('profile.organisations.welcome', { name }) : t('profile.name.welcome')
              }
              subtitle={t(
                hasJoined
                  ? 'profile.organisations.question'
                  : 'profile.organisations.invitedQuestion',
              )}
            />
            <OrganisationList onSelect={selectTenant} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
