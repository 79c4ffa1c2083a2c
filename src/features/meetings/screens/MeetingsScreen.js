import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList, Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { formatMonth } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useMeetingsQuery } from '../api';
import { MeetingListSkeleton } from '../components/MeetingListSkeleton';
import { MeetingRow } from '../components/MeetingRow';

const PERIODS = ['upcoming', 'past'];

function groupByMonth(meetings = []) {
  const groups = groupItems(meetings, (meeting) => formatMonth(meeting.startsAt));
  return groups.map((group) => ({ ...group, title: group.key }));
}

export function MeetingsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [period, setPeriod] = useState('upcoming');
  const query = useMeetingsQuery(period);
  const meetings = query.data?.results;
  const sections = useMemo(() => groupByMonth(meetings), [meetings]);
  const otherPeriod = PERIODS.find((value) => value !== period);

  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={t('meetings.eyebrow')} title={t('modules.meetings')} />}
    >
      <View className="px-4 pb-1">
        <SegmentedControl
          label={t('meetings.period')}
          options={PERIODS.map((value) => ({ value, label: t(`meetings.${value}.label`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <QueryList
        key={period}
        query={query}
        sections={sections}
        layout="cards"
        renderItem={(meeting) => <MeetingRow meeting={meeting} now={now} />}
        skeleton={<MeetingListSkeleton />}
        errorTitle={t('meetings.loadFailed')}
        empty={{
          icon: 'users',
          title: t(`meetings.${period}.emptyTitle`),
          message: t(`meetings.${period}.emptyMessage`),
          action: {
            label: t(`meetings.${otherPeriod}.show`),
            onPress: () => setPeriod(otherPeriod),
          },
        }}
      />
    </Screen>
  );
}
