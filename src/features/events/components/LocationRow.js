import { useTranslation } from 'react-i18next';

import { getLocationName } from '@/lib/events/formatting';
import { openDirections } from '@/lib/navigation/directions';
import { useServices } from '@/services/ServicesContext';

import { ActionRow } from './ActionRow';

export function LocationRow({ event }) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const name = getLocationName(event);
  return (
    <ActionRow
      icon="map-pin"
      title={name}
      subtitle={event.site?.address}
      action={{
        label: t('locations.directions'),
        accessibilityLabel: t('locations.directionsTo', { name }),
        onPress: () => openDirections(linkOpener, event.site ?? event),
      }}
    />
  );
}
