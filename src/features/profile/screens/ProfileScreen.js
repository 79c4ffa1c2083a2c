import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TenantLogo } from '@/components/TenantLogo';
import {
  Avatar,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Sheet,
} from '@/components/ui';
import { useMembership } from '@/lib/session/hooks';

import { NameForm } from '../components/NameForm';
import { SignOutSheet } from '../components/SignOutSheet';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { user, tenant } = useMembership();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      isTab
      header={
        <ScreenHeader hasBack={false} eyebrow={t('profile.eyebrow')} title={t('modules.profile')} />
      }
    >
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<Avatar name={user.displayName} tone="primary" size={56} />}
            onPress={() => setOpenSheet('name')}
          />
        </RowGroup>
        <Section title={t('profile.organisation')}>
          <RowGroup>
            <ListRow
              title={tenant.name}
              subtitle={t('profile.switchOrganisation')}
              leading={<TenantLogo tenant={tenant} />}
              onPress={() => router.push('/settings/organisations')}
            />
          </RowGroup>
        </Section>
        <Section title={t('profile.privacy')}>
          <RowGroup>
            <ListRow
              icon="log-out"
              title={t('profile.signOut.action')}
              trailing={null}
              onPress={() => setOpenSheet('signOut')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
      <Sheet isOpen={openSheet === 'name'} onClose={closeSheet} title={t('profile.name.title')}>
        <NameForm
          initialName={user.displayName}
          submitLabel={t('common.save')}
          onSaved={closeSheet}
        />
      </Sheet>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
