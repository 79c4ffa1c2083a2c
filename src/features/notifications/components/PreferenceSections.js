import { useTranslation } from 'react-i18next';

import { RowGroup, Section, SwitchRow, Text } from '@/components/ui';

import { usePreferenceMutation } from '../api';
import { getKindIcon, isBroadcastKind, isKnownKind } from '../kinds';

const GROUP_KEYS = ['urgent', 'personal', 'published'];

function getGroupKey({ kind, isTimeCritical }) {
  if (isTimeCritical) return 'urgent';
  return isBroadcastKind(kind) ? 'published' : 'personal';
}

function PreferenceSection({ groupKey, preferences }) {
  const { t } = useTranslation();
  const { mutate: setPreference } = usePreferenceMutation();
  if (preferences.length === 0) return null;
  return (
    <Section title={t(`notifications.settings.groups.${groupKey}`)}>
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
      {groupKey === 'urgent' && (
        <Text variant="caption" color="textMuted" className="px-1">
          {t('notifications.settings.emailHint')}
        </Text>
      )}
    </Section>
  );
}

export function PreferenceSections({ preferences }) {
  const knownPreferences = preferences.filter(({ kind }) => isKnownKind(kind));
  return GROUP_KEYS.map((groupKey) => (
    <PreferenceSection
      key={groupKey}
      groupKey={groupKey}
      preferences={knownPreferences.filter((preference) => getGroupKey(preference) === groupKey)}
    />
  ));
}
