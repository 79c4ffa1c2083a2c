import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Headline,
  ListRow,
  QueryScroll,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Text,
} from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { formatRelativeDay, formatTimeRange } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { useNow } from '@/lib/useNow';

import { useEventQuery } from '../api';
import { RsvpButton } from '../components/RsvpButton';
import { hasRsvpPill, RsvpPill } from '../components/RsvpPill';
import { formatAvailability } from '../formatting';

export function EventDetailScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useEventQuery(useLocalSearchParams().id);
  const event = getAvailableData(query);
  const footer = event && (
    <View className="flex-row-reverse gap-2">
      {event.permittedActions.map((action) => (
        <RsvpButton key={action} event={event} action={action} className="flex-1" />
      ))}
    </View>
  );

  return (
    <Screen query={query} header={<ScreenHeader />} footer={footer}>
      <QueryScroll query={query} errorTitle={t('events.detailLoadFailed')}>
        {({ title, description, startsAt, endsAt, site, rsvp }) => (
          <>
            <Headline
              eyebrow={joinDetails(
                formatRelativeDay(startsAt, now),
                formatTimeRange(startsAt, endsAt),
              )}
              title={title}
            />
            <RowGroup>
              <ListRow
                icon="users"
                title={formatAvailability(event)}
                trailing={hasRsvpPill(rsvp) && <RsvpPill rsvp={rsvp} />}
              />
              {site && <ListRow icon="map-pin" title={site.name} subtitle={site.address} />}
            </RowGroup>
            {description !== '' && (
              <Section title={t('events.about')}>
                <Text className="px-1">{description}</Text>
              </Section>
            )}
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
