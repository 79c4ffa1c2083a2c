import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl, SwitchRow } from '@/components/ui';
import { STANDARD_OFFSET_MIN } from '@/lib/reminders/offsets';

/** A reminder switch with its offsets. `offsetMin` is null when off; one option must be enabled. */
export function OffsetPicker({ title, subtitle, options, offsetMin, onChange }) {
  const { t } = useTranslation();
  const initialOption = options.findLast(
    ({ value, isDisabled }) => !isDisabled && value <= STANDARD_OFFSET_MIN,
  );
  return (
    <View className="rounded-card bg-surface py-1">
      <SwitchRow
        icon="bell"
        title={title}
        subtitle={subtitle}
        isOn={offsetMin !== null}
        onChange={(isOn) => onChange(isOn ? initialOption.value : null)}
      />
      {offsetMin !== null && (
        <View className="px-4 pb-3">
          <SegmentedControl
            label={t('reminders.offsetLabel')}
            options={options}
            value={offsetMin}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}
