import { useTranslation } from 'react-i18next';

import {
  Icon,
  ListRow,
  ListSkeleton,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { useNotificationPermission } from '@/lib/device/notificationPermission';
import { useTenant } from '@/lib/session/hooks';

import { usePreferencesQuery } from '../api';
import { PermissionCard } from '../components/PermissionCard';
import { PreferenceSections } from '../components/PreferenceSections';

function SystemSettingsSection() {
  const { t } = useTranslation();
  const { status, openSettings } = useNotificationPermission();
  if (status !== 'granted') return null;
  return (
    <Section title={t('notifications.settings.phone')}>
      <RowGroup>
        <ListRow
          icon="smartphone"
          title={t('notifications.settings.system.title')}
          subtitle={t('notifications.settings.system.subtitle')}
          trailing={<Icon name="external-link" color="textMuted" />}
          onPress={openSettings}
        />
      </RowGroup>
    </Section>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const tenant = useTenant();
  const query = usePreferencesQuery();
  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={tenant.name} title={t('notifications.title')} />}
    >
      <QueryScroll
        query={query}
        errorTitle={t('notifications.settings.loadFailed')}
        skeleton={<ListSkeleton />}
      >
        {({ results }) => (
          <>
            <PermissionCard />
            <Text color="textMuted" className="px-1 pt-1">
              {t('notifications.settings.intro')}
            </Text>
            <PreferenceSections preferences={results} />
            <SystemSettingsSection />
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
