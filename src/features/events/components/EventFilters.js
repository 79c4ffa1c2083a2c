import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, IconButton } from '@/components/ui';
import { listReplies } from '@/lib/events/family';
import { joinDetails } from '@/lib/locale/text';

import { useMemberFilter } from '../useMemberFilter';
import { MemberChips } from './MemberChips';

export const EVENT_FILTERS = ['all', 'going', 'waitlisted', 'unanswered', 'past'];

/** '3', or '3+' while more pages remain. Returns null when the `events` of `filter` cannot tell. */
function formatUnansweredCount(filter, events, hasNextPage) {
  if (!events || (filter !== 'all' && filter !== 'unanswered')) return null;
  const { length } = events.filter((event) =>
    listReplies(event).some(({ rsvp, permittedActions }) => !rsvp && permittedActions.length > 0),
  );
  if (length === 0) return '';
  return hasNextPage ? `${length}+` : String(length);
}

/**
 * `events` are the loaded events of `filter`. The Waitlist chip shows only while a link has
 * selected it. A family's member chips take the row, and a button reveals the filters below.
 */
export function EventFilters({ filter, events, hasNextPage }) {
  const { t } = useTranslation();
  const { hasChoice, selectedId = 'everyone' } = useMemberFilter();
  const [isExpanded, setIsExpanded] = useState(false);
  if (filter !== 'all' && !isExpanded) setIsExpanded(true);
  // The last known count stays while another filter is selected.
  const [countTextById, setCountTextById] = useState({});
  const knownCountText = countTextById[selectedId];
  const countText = formatUnansweredCount(filter, events, hasNextPage) ?? knownCountText;
  if (countText !== knownCountText) setCountTextById({ ...countTextById, [selectedId]: countText });

  const filters = EVENT_FILTERS.filter((value) => value !== 'waitlisted' || value === filter);
  const options = filters.map((value) => ({
    value,
    label: joinDetails(t(`events.filters.${value}`), value === 'unanswered' && countText),
  }));
  return (
    <>
      <MemberChips
        trailing={
          !isExpanded && (
            <IconButton
              icon="sliders"
              label={t('events.filters.expand')}
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      {(isExpanded || !hasChoice) && (
        <ChipRow
          label={t('events.filters.label')}
          options={options}
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
        />
      )}
    </>
  );
}
