import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, SwitchRow } from '@/components/ui';

import { useGroupPreferenceMutation } from '../api';
import { groupPreferences } from '../groups';

function GroupSwitch({ group, icon, preferences }) {
  const { t } = useTranslation();
  const { mutate: setGroupPreference } = useGroupPreferenceMutation();
  const enabledCount = preferences.filter(({ isEnabled }) => isEnabled).length;
  const isOn = enabledCount > 0;
  const subtitle =
    isOn && enabledCount < preferences.length
      ? t('notifications.settings.partlyOn', { enabledCount, totalCount: preferences.length })
      : t(`notifications.groupHints.${group}`, { defaultValue: '' });
  return (
    <SwitchRow
      icon={icon}
      iconTone={isOn ? 'soft' : 'muted'}
      title={t(`notifications.groups.${group}`)}
      subtitle={subtitle}
      isOn={isOn}
      onChange={(isEnabled) => setGroupPreference({ group, isEnabled })}
    />
  );
}

export function GroupSection({ allPreferences }) {
  const { t } = useTranslation();
  return (
    <Section title={t('notifications.settings.groupsTitle')}>
      <RowGroup>
        {groupPreferences(allPreferences).map((groupProps) => (
          <GroupSwitch key={groupProps.group} {...groupProps} />
        ))}
        <ListRow
          icon="sliders"
          title={t('notifications.settings.openKinds')}
          onPress={() => router.navigate('/settings/notifications/kinds')}
        />
      </RowGroup>
    </Section>
  );
}
