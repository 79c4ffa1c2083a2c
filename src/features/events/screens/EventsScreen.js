import { useLocalSearchParams } from 'expo-router';

import { EventListScreen } from './EventListScreen';
import { EventMonthScreen } from './EventMonthScreen';
import { EVENT_FILTERS } from '../components/EventFilters';

/** `?filter=` selects a list, also when the tab was left on the month view. */
export function EventsScreen() {
  const { view, filter } = useLocalSearchParams();
  if (EVENT_FILTERS.includes(filter)) return <EventListScreen filter={filter} />;
  return view === 'month' ? <EventMonthScreen /> : <EventListScreen filter="all" />;
}
