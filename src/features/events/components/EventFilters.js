import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChipGroup } from '@/components/ui';
import { joinDetails } from '@/lib/locale/text';

export const EVENT_FILTERS = ['all', 'going', 'waitlisted', 'unanswered', 'past'];

const SCROLL_STYLE = { flexGrow: 0, flexShrink: 0 };
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 6 };

/** '3', or '3+' while more pages remain. Returns null when `query` cannot tell. */
function formatUnansweredCount(filter, { data, hasNextPage }) {
  if (!data || (filter !== 'all' && filter !== 'unanswered')) return null;
  const { length } = data.results.filter(
    (event) => !event.rsvp && event.permittedActions.length > 0,
  );
  if (length === 0) return '';
  return hasNextPage ? `${length}+` : String(length);
}

/** `query` is the list of `filter`. The Waitlist chip shows only while a link has selected it. */
export function EventFilters({ filter, query }) {
  const { t } = useTranslation();
  // The last known count stays while another filter is selected.
  const [countText, setCountText] = useState('');
  const latestCountText = formatUnansweredCount(filter, query) ?? countText;
  if (latestCountText !== countText) setCountText(latestCountText);

  const filters = EVENT_FILTERS.filter((value) => value !== 'waitlisted' || value === filter);
  const options = filters.map((value) => ({
    value,
    label: joinDetails(t(`events.filters.${value}`), value === 'unanswered' && countText),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={SCROLL_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      <ChipGroup
        label={t('events.filters.label')}
        options={options}
        value={filter}
        onChange={(value) => router.setParams({ filter: value })}
      />
    </ScrollView>
  );
}
