import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListRow, QueryList, Screen, Touchable } from '@/components/ui';
import { buildQuestionAction } from '@/lib/navigation/questionAction';

import { useResourcesQuery } from '../api';
import { formatDayAvailability, RESOURCE_ICONS } from '../formatting';
import { getDayRange } from '../slots';
import { AvailabilityBar } from './AvailabilityBar';
import { DateStrip } from './DateStrip';
import { ResourceListSkeleton } from './Skeletons';

/** Without `laterDay` the resource opens on its first bookable day. */
function ResourceCard({ resource, day, laterDay }) {
  const hasSlots = resource.slotStates.length > 0;
  const query = laterDay ? `?date=${laterDay}` : '';
  return (
    <Touchable
      className="rounded-card bg-surface py-1"
      onPress={() => router.navigate(`/bookings/resources/${resource.id}${query}`)}
    >
      <ListRow
        icon={RESOURCE_ICONS[resource.type]}
        iconTone={hasSlots ? 'soft' : 'muted'}
        title={resource.name}
        subtitle={formatDayAvailability(resource, day, !laterDay)}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      />
      {hasSlots && <AvailabilityBar slotStates={resource.slotStates} />}
    </Touchable>
  );
}

/** Returns the days on which any resource of today's `page` can be booked, or null. */
function getBookableDayRange(page) {
  if (!page?.results.length) return null;
  return getDayRange([page.date, ...page.results.map(({ lastDate }) => lastDate)]);
}

export function ResourceList({ header }) {
  const { t } = useTranslation();
  // Null selects the tenant's today. A selection keeps the range while its own day loads.
  const [selection, setSelection] = useState(null);
  const query = useResourcesQuery(selection?.day);
  const dayRange = selection?.dayRange ?? getBookableDayRange(query.data);
  const selectedDay = selection?.day ?? dayRange?.firstDay;
  const sections = Object.keys(RESOURCE_ICONS).map((type) => ({
    key: type,
    title: t(`bookings.typeHeading.${type}`),
    items: query.data?.results.filter((resource) => resource.type === type) ?? [],
  }));
  return (
    <Screen query={query} header={header}>
      {dayRange && (
        <View className="px-4 pb-1">
          <DateStrip
            {...dayRange}
            selectedDay={selectedDay}
            onSelect={(day) => setSelection(day === dayRange.firstDay ? null : { day, dayRange })}
          />
        </View>
      )}
      <QueryList
        query={query}
        sections={sections}
        layout="cards"
        renderItem={(resource) => (
          <ResourceCard resource={resource} day={selectedDay} laterDay={selection?.day} />
        )}
        skeleton={<ResourceListSkeleton hasDateStrip={!dayRange} />}
        errorTitle={t('bookings.resources.loadFailed')}
        empty={{
          icon: 'clock',
          title: t('bookings.resources.emptyTitle'),
          message: t('bookings.resources.emptyMessage'),
          action: buildQuestionAction(),
        }}
      />
    </Screen>
  );
}
