import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryList, Screen } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';

import { useResourcesQuery } from '../api';
import { formatOpeningHours, formatSlotLength, RESOURCE_ICONS } from '../formatting';

function ResourceRow({ resource }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={RESOURCE_ICONS[resource.type]}
      iconTone="soft"
      title={resource.name}
      subtitle={joinDetails(
        formatOpeningHours(resource),
        formatSlotLength(resource),
        resource.capacity > 1 && t('bookings.capacity', { count: resource.capacity }),
      )}
      onPress={() => router.navigate(`/bookings/resources/${resource.id}`)}
    />
  );
}

export function ResourceList({ header }) {
  const { t } = useTranslation();
  const query = useResourcesQuery();
  const sections = Object.keys(RESOURCE_ICONS).map((type) => ({
    key: type,
    title: t(`bookings.typeHeading.${type}`),
    items: query.data?.results.filter((resource) => resource.type === type) ?? [],
  }));
  return (
    <Screen query={query} header={header}>
      <QueryList
        query={query}
        sections={sections}
        renderItem={(resource) => <ResourceRow resource={resource} />}
        errorTitle={t('bookings.resources.loadFailed')}
        empty={{
          icon: 'clock',
          title: t('bookings.resources.emptyTitle'),
          message: t('bookings.resources.emptyMessage'),
        }}
      />
    </Screen>
  );
}
