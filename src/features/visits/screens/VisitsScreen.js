import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryList, Screen, ScreenHeader, SectionHeading, SegmentedControl } from '@/components/ui';
import { groupItems } from '@/lib/data/collections';
import { useMembership } from '@/lib/session/hooks';
import { formatRelativeDay, toDayKey } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { useVisitsQuery } from '../api';
import { AddVisitButton } from '../components/AddVisitButton';
import { KioskSwitch } from '../components/KioskSwitch';
import { VisitRow } from '../components/VisitRow';

const PERIODS = ['upcoming', 'past'];

export function VisitsScreen() {
  const { t } = useTranslation();
  const { role } = useMembership();
  const now = useNow();
  const [period, setPeriod] = useState('upcoming');
  const query = useVisitsQuery(period);
  const sections = useMemo(
    () => groupItems(query.data?.results ?? [], (visit) => toDayKey(visit.occursAt)),
    [query.data],
  );

  return (
    <Screen
      query={query}
      header={<ScreenHeader eyebrow={t('visits.eyebrow')} title={t('modules.visits')} />}
      footer={<AddVisitButton onAdded={() => setPeriod('upcoming')} />}
    >
      <View className="px-4 pb-2.5">
        <SegmentedControl
          label={t('visits.period.label')}
          options={PERIODS.map((value) => ({ value, label: t(`visits.period.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <QueryList
        key={period}
        query={query}
        sections={sections}
        renderHeading={({ key }) => <SectionHeading title={formatRelativeDay(key, now)} />}
        renderItem={(visit) => <VisitRow visit={visit} />}
        footer={role === 'admin' && period === 'upcoming' && <KioskSwitch />}
        errorTitle={t('visits.loadFailed')}
        empty={{
          icon: 'user-check',
          title: t(`visits.empty.${period}.title`),
          message: t(`visits.empty.${period}.message`),
        }}
      />
    </Screen>
  );
}
