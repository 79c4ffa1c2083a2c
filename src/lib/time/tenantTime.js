import { i18n } from '@/i18n';

import { formatShortDay, formatTimeRange } from './dates';
import { joinDetails } from '../locale/text';

/** 'New York' for 'America/New_York'. */
function getZoneCity(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

function formatInZone(startsAt, endsAt, timeZone) {
  return {
    day: formatShortDay(startsAt, timeZone),
    time: formatTimeRange(startsAt, endsAt, timeZone),
  };
}

/**
 * '18:00–19:30 London time', preceded by the day when that differs too. Returns null when the
 * phone's clock agrees with the tenant's `timeZone`. `endsAt` is optional.
 */
export function formatTenantTime({ startsAt, endsAt }, timeZone) {
  const device = formatInZone(startsAt, endsAt);
  let tenant;
  try {
    tenant = formatInZone(startsAt, endsAt, timeZone);
  } catch {
    // An old phone's time zone database may lack `timeZone`.
    return null;
  }
  if (tenant.day === device.day && tenant.time === device.time) return null;
  return i18n.t('events.tenantTime', {
    time: joinDetails(tenant.day !== device.day && tenant.day, tenant.time),
    city: getZoneCity(timeZone),
  });
}
