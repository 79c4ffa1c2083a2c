import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  Text,
} from '@/components/ui';
import { LANGUAGE_NAMES } from '@/i18n';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { useTabScrollRef } from '@/lib/navigation/useTabScrollRef';
import { useMembership } from '@/lib/session/hooks';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { AttendeeNameSwitch } from '../components/AttendeeNameSwitch';
import { CurrentOrganisationRow } from '../components/CurrentOrganisationRow';
import { NameSheet } from '../components/NameSheet';
import { PendingDeletionAlert } from '../components/PendingDeletionAlert';
import { SignOutSheet } from '../components/SignOutSheet';

const SETTINGS_LINKS = [
  { name: 'notifications', icon: 'bell', path: '/settings/notifications' },
  { name: 'reminders', icon: 'clock', path: '/settings/reminders', moduleKey: 'events' },
  { name: 'calendar', icon: 'calendar', path: '/settings/calendar' },
  { name: 'language', icon: 'globe', path: '/settings/language' },
  { name: 'offlineFiles', icon: 'download', path: '/settings/offline-files', moduleKey: 'files' },
  { name: 'feedback', icon: 'message-square', path: '/feedback' },
];
const PRIVACY_LINKS = [
  { name: 'yourData', icon: 'shield', path: '/settings/privacy' },
  // Synced data stays deletable after the challenges module is switched off.
  { name: 'healthData', icon: 'activity', path: '/settings/health-data' },
  { name: 'deleteData', icon: 'trash-2', iconTone: 'danger', path: '/settings/delete-data' },
];

export function ProfileScreen() {
  const { t, i18n } = useTranslation();
  const { user, tenant, membershipId } = useMembership();
  const hasLargeText = useHasLargeText();
  const scrollRef = useTabScrollRef();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const renderLinks = (links) =>
    links
      .filter(({ moduleKey }) => !moduleKey || isModuleEnabled(tenant, moduleKey))
      .map(({ name, icon, iconTone, path }) => (
        <ListRow
          key={name}
          icon={icon}
          iconTone={iconTone}
          title={t(`profile.${name}`)}
          subtitle={name === 'language' && LANGUAGE_NAMES[i18n.language]}
          onPress={() => router.navigate(path)}
        />
      ));

  return (
    <Screen
      isTab
      header={
        <ScreenHeader hasBack={false} eyebrow={t('profile.eyebrow')} title={t('modules.profile')} />
      }
    >
      <ScrollContent ref={scrollRef}>
        <PendingDeletionAlert />
        <RowGroup>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            subtitleProps={{ numberOfLines: 1, ellipsizeMode: 'middle' }}
            leading={
              !hasLargeText && <Avatar id={membershipId} name={user.displayName} size={56} />
            }
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            icon="mail"
            title={t('profile.email.action')}
            onPress={() => router.navigate('/settings/email')}
          />
        </RowGroup>
        <Section title={t('profile.organisation')}>
          <RowGroup>
            <CurrentOrganisationRow />
          </RowGroup>
        </Section>
        <Section title={t('profile.settings')}>
          <RowGroup>{renderLinks(SETTINGS_LINKS)}</RowGroup>
        </Section>
        <Section title={t('profile.privacy')}>
          {isModuleEnabled(tenant, 'events') && <AttendeeNameSwitch />}
          <RowGroup>
            {renderLinks(PRIVACY_LINKS)}
            <ListRow
              icon="log-out"
              title={t('profile.signOut.action')}
              trailing={null}
              onPress={() => setOpenSheet('signOut')}
            />
          </RowGroup>
        </Section>
        <Text variant="caption" color="textMuted" className="pt-2 text-center">
          {t('profile.version', {
            name: Constants.expoConfig?.name,
            version: Constants.expoConfig?.version,
          })}
        </Text>
      </ScrollContent>
      <NameSheet
        displayName={user.displayName}
        isOpen={openSheet === 'name'}
        onClose={closeSheet}
      />
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
    </Screen>
  );
}
