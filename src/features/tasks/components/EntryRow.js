import { View } from 'react-native';

import { ClashWarning } from '@/components/ClashWarning';
import { TenantLogo } from '@/components/TenantLogo';
import { Icon, IconCircle, Text, Touchable } from '@/components/ui';
import { findTarget } from '@/lib/navigation/modules';
import { toDate } from '@/lib/time/dates';

import { RowCaption } from './RowCaption';
import { listItemClashes } from '../agendaItems';
import { formatEntryDetails, formatEntryTitle, formatOverlap, isDutyOnly } from '../formatting';

/**
 * Anything on the agenda but a task: an event, duty, meeting, booking, form or article.
 *
 * @param {{item: import('../agendaItems').AgendaItem}} props
 */
export function EntryRow({ item, plans, showsTenant, now, onOpen }) {
  const { entry, membership } = item;
  const clashes = listItemClashes(item, plans);
  // Of two plans that overlap, the earlier names the later, and the later says by how much.
  const isLaterOfTwo = clashes.length === 1 && clashes[0].start < toDate(entry.startsAt);
  return (
    <Touchable
      onPress={() => onOpen(entry, membership.id)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      {showsTenant ? (
        <TenantLogo tenant={membership.tenant} />
      ) : (
        <IconCircle icon={isDutyOnly(entry) ? 'life-buoy' : findTarget(entry.type).icon} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{formatEntryTitle(entry)}</Text>
        <RowCaption entry={entry} now={now}>
          {formatEntryDetails(item, now, showsTenant)}
        </RowCaption>
        <ClashWarning
          clashes={clashes}
          label={isLaterOfTwo ? formatOverlap(clashes[0].overlapMin) : undefined}
        />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}
