import { useTranslation } from 'react-i18next';

import { OffsetPicker } from '@/components/reminders/OffsetPicker';
import { PermissionWarning } from '@/components/reminders/PermissionWarning';
import {
  ListRow,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { useReminderPreferenceMutation, useReminderPreferenceQuery } from '@/lib/reminders/api';
import { listOffsetOptions } from '@/lib/reminders/offsets';
import { useServices } from '@/services/ServicesContext';

function DefaultOffsetSection({ preference }) {
  const { t } = useTranslation();
  const save = useReminderPreferenceMutation();
  const { defaultOffsetMin } = preference;
  const subtitle =
    defaultOffsetMin === null
      ? t('reminders.off')
      : t(`reminders.settings.before.${defaultOffsetMin}`);
  return (
    <Section title={t('reminders.settings.default')}>
      <OffsetPicker
        title={t('reminders.remindMe')}
        subtitle={subtitle}
        options={listOffsetOptions()}
        offsetMin={defaultOffsetMin}
        onChange={(offsetMin) => save.mutate({ defaultOffsetMin: offsetMin })}
      />
      <Text variant="caption" color="textMuted" className="px-1">
        {t('reminders.settings.defaultHelp')}
      </Text>
    </Section>
  );
}

function ExactAlarmSection() {
  const { t } = useTranslation();
  const { reminderScheduler, linkOpener } = useServices();
  if (!reminderScheduler.hasExactAlarmSetting) return null;
  return (
    <Section title={t('reminders.settings.exactAlarms.section')}>
      <RowGroup>
        <ListRow
          icon="clock"
          title={t('reminders.settings.exactAlarms.title')}
          subtitle={t('reminders.settings.exactAlarms.message')}
          onPress={() =>
            reminderScheduler.openExactAlarmSettings().catch(() => linkOpener.openSettings())
          }
        />
      </RowGroup>
    </Section>
  );
}

export function ReminderSettingsScreen() {
  const { t } = useTranslation();
  const query = useReminderPreferenceQuery();
  return (
    <Screen
      query={query}
      header={
        <ScreenHeader eyebrow={t('profile.settings')} title={t('reminders.settings.title')} />
      }
    >
      <QueryScroll query={query} errorTitle={t('reminders.settings.loadFailed')}>
        {(preference) => (
          <>
            <PermissionWarning />
            <DefaultOffsetSection preference={preference} />
            <ExactAlarmSection />
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
