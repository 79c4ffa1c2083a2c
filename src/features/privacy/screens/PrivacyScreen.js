import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PrivacyPolicyLink } from '@/components/PrivacyPolicyLink';
import {
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
} from '@/components/ui';

import { useExportMutation } from '../api';
import { FamilyExports } from '../components/FamilyExports';

const FACT_ICONS_BY_SECTION = {
  stored: { account: 'user', activity: 'check-circle', phone: 'smartphone' },
  readers: { self: 'lock', administrators: 'briefcase', members: 'users', maker: 'tool' },
  outside: { crashes: 'alert-triangle', maps: 'map', pushes: 'bell' },
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  const dataExport = useExportMutation();
  return (
    <Screen
      header={<ScreenHeader eyebrow={t('privacy.eyebrow')} title={t('profile.yourData')} />}
      footer={
        <Button
          label={t('privacy.download')}
          icon="download"
          requiresConnection
          isPending={dataExport.isPending}
          onPress={() => dataExport.mutate()}
        />
      }
    >
      <ScrollContent>
        <View className="rounded-card bg-primary-soft py-1">
          <ListRow
            icon="shield"
            iconTone="primary"
            title={t('privacy.promise.title')}
            subtitle={t('privacy.promise.text')}
          />
        </View>
        <FamilyExports />
        {Object.entries(FACT_ICONS_BY_SECTION).map(([section, factIcons]) => (
          <Section key={section} title={t(`privacy.sections.${section}`)}>
            <RowGroup>
              {Object.entries(factIcons).map(([fact, icon]) => (
                <ListRow
                  key={fact}
                  icon={icon}
                  title={t(`privacy.facts.${fact}.title`)}
                  subtitle={t(`privacy.facts.${fact}.text`)}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <PrivacyPolicyLink />
      </ScrollContent>
    </Screen>
  );
}
