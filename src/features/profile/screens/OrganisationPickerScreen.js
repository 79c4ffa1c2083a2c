import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Headline, Screen, ScrollContent, Text } from '@/components/ui';
import { useSession, useSessionState } from '@/lib/session/hooks';
import { getFirstName } from '@/lib/text';
import { showToast } from '@/lib/toast';

import { useRefreshAccountMutation } from '../api';
import { OrganisationList } from '../components/OrganisationList';
import { SignOutSheet } from '../components/SignOutSheet';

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
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  if (!account) return null;

  const name = getFirstName(account.user.displayName);
  const footer = (
    <>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('profile.organisations.signedInAs', { email: account.user.email })}
      </Text>
      <Button
        label={t('profile.signOut.action')}
        tone="muted"
        onPress={() => setIsSignOutOpen(true)}
      />
      {account.memberships.length === 0 && (
        <Button
          label={t('profile.deleteData')}
          tone="plain"
          size="small"
          onPress={() => router.push('/delete-account')}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent gap={16}>
        <View className="max-h-20 flex-1" />
        {account.memberships.length === 0 ? (
          <NoMembershipState />
        ) : (
          <>
            <Headline
              title={
                name ? t('profile.organisations.welcome', { name }) : t('profile.name.welcome')
              }
              subtitle={t('profile.organisations.question')}
            />
            <OrganisationList onSelect={selectTenant} />
          </>
        )}
      </ScrollContent>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
