import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusPill } from '@/components/ui';

import { getMeetingStatus } from '../status';

const APPEARANCE_BY_STATUS = {
  pending: { tone: 'warning', icon: 'help-circle' },
  confirmed: { tone: 'success', icon: 'check' },
  declined: { tone: 'muted', icon: 'x' },
  closed: { tone: 'muted' },
  uninvited: { tone: 'muted', icon: 'info' },
  cancelled: { tone: 'danger', icon: 'slash' },
};

export function MeetingStatusPill({ meeting, now }) {
  const { t } = useTranslation();
  const status = getMeetingStatus(meeting, now);
  return (
    <View className="flex-row pt-1">
      <StatusPill label={t(`meetings.status.${status}`)} {...APPEARANCE_BY_STATUS[status]} />
    </View>
  );
}
