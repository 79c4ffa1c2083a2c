import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, AvatarStack, Button, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { getAvailableData } from '@/lib/api/getAvailableData';
import { getEventPeriod } from '@/lib/events/eventPeriod';
import { joinDetails } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';

import { useAttendeesQuery } from '../api';
import { formatAttendeeNames } from '../formatting';
import { SheetPlaceholder } from './SheetPlaceholder';

function AttendeeList({ event }) {
  const { t } = useTranslation();
  const query = useAttendeesQuery(event);
  const page = getAvailableData(query);
  if (!page)
    return <SheetPlaceholder query={query} errorTitle={t('events.attendees.loadFailed')} />;
  return (
    <>
      <RowGroup>
        {page.results.map(({ id, name }) => (
          <ListRow key={id} title={name} leading={<Avatar id={id} name={name} size={40} />} />
        ))}
      </RowGroup>
      {query.hasNextPage && (
        <Button
          label={t(query.isFetchNextPageError ? 'common.retry' : 'events.attendees.showMore')}
          tone="plain"
          requiresConnection
          isPending={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      {!query.hasNextPage && page.unnamedCount > 0 && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('events.attendees.unnamed', { count: page.unnamedCount })}
        </Text>
      )}
    </>
  );
}

/** The faces of `event`, which open the sheet of everyone who is going. */
export function AttendeesRow({ event, subtitle }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasLargeText = useHasLargeText();
  const names = formatAttendeeNames(event);
  return (
    <>
      <ListRow
        label={joinDetails(t('events.attendees.title'), names, subtitle)}
        leading={
          !hasLargeText && (
            <AvatarStack people={event.faces} size={event.faces.length === 1 ? 44 : 32} />
          )
        }
        title={names}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        eyebrow={joinDetails(event.title, formatShortDay(getEventPeriod(event).startsAt))}
        title={t('events.attendees.title')}
        onClose={() => setIsOpen(false)}
      >
        <AttendeeList event={event} />
      </Sheet>
    </>
  );
}
