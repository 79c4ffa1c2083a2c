import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { i18n } from '@/i18n';
import { formatShortDay, toDate } from '@/lib/time/dates';

/** @param {import('@/lib/api/schema').components['schemas']['CalendarFeedResponse']} feed */
export function formatFeedStatus({ url, lastFetchedAt }, now) {
  if (!url) return i18n.t('calendarFeed.off');
  if (!lastFetchedAt) return i18n.t('calendarFeed.notFetched');
  const minuteCount = differenceInMinutes(now, toDate(lastFetchedAt));
  if (minuteCount >= minutesInDay) {
    return i18n.t('calendarFeed.lastFetched.day', { day: formatShortDay(lastFetchedAt) });
  }
  if (minuteCount >= minutesInHour) {
    const count = Math.floor(minuteCount / minutesInHour);
    return i18n.t('calendarFeed.lastFetched.hours', { count });
  }
  if (minuteCount >= 1) return i18n.t('calendarFeed.lastFetched.minutes', { count: minuteCount });
  return i18n.t('calendarFeed.lastFetched.now');
}
