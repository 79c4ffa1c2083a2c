import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup, Section, SwitchRow } from '@/components/ui';
import { useNotificationPermission } from '@/lib/device/notificationPermission';

import { usePreferenceMutation } from '../api';
import { PreferencesScreen } from '../components/PreferencesScreen';
import { groupPreferences } from '../groups';
import { getKindIcon } from '../kinds';

function KindSection({ group, preferences }) {
  const { t } = useTranslation();
  const { mutate: setPreference } = usePreferenceMutation();
  return (
    <Section title={t(`notifications.groups.${group}`)}>
      <RowGroup>
        {preferences.map(({ kind, isEnabled }) => (
          <SwitchRow
            key={kind}
            icon={getKindIcon(kind)}
            iconTone={isEnabled ? 'soft' : 'muted'}
            title={t(`notifications.kinds.${kind}`)}
            subtitle={t(`notifications.kindHints.${kind}`, { defaultValue: '' })}
            isOn={isEnabled}
            onChange={(isOn) => setPreference({ kind, isEnabled: isOn })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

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

export function NotificationKindsScreen() {
  const { t } = useTranslation();
  return (
    <PreferencesScreen title={t('notifications.settings.kindsTitle')}>
      {({ results }) => (
        <>
          {groupPreferences(results).map(({ group, preferences }) => (
            <KindSection key={group} group={group} preferences={preferences} />
          ))}
          <SystemSettingsSection />
        </>
      )}
    </PreferencesScreen>
  );
}
