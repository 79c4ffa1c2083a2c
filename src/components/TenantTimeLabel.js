import { View } from 'react-native';

import { useTenant } from '@/lib/session/hooks';
import { formatTenantTime } from '@/lib/time/tenantTime';

import { IconLabel } from './ui';

/** The organisation's local time of `period`, shown only where the phone's time differs. */
export function TenantTimeLabel({ period }) {
  const label = formatTenantTime(period, useTenant().timeZone);
  if (label === null) return null;
  return (
    <View className="px-1 pb-1">
      <IconLabel icon="globe" label={label} />
    </View>
  );
}
