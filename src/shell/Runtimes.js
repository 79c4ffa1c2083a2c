import { RsvpSummaryRuntime } from '@/features/events/RsvpSummaryRuntime';
import { FileCacheRuntime } from '@/features/files/FileCacheRuntime';
import { OutboxRuntime } from '@/features/forms/OutboxRuntime';
import { ReminderRuntime } from '@/features/reminders/ReminderRuntime';

import { LanguageRuntime } from './LanguageRuntime';
import { GuardianshipRuntime } from './live/GuardianshipRuntime';
import { LiveUpdates } from './live/LiveUpdates';
import { WithdrawalRuntime } from './live/WithdrawalRuntime';
import { MembershipNotifications } from './notifications/MembershipNotifications';
import { NotificationRuntime } from './notifications/NotificationRuntime';
import { TimeZoneRuntime } from './TimeZoneRuntime';

/** Work that runs on every screen, for all organisations, also while signed out. */
export function AppRuntimes() {
  return (
    <>
      <NotificationRuntime />
      <ReminderRuntime />
      <OutboxRuntime />
      <GuardianshipRuntime />
      <TimeZoneRuntime />
      <LanguageRuntime />
    </>
  );
}

/** Work that needs the active membership's query cache. */
export function MembershipRuntimes() {
  return (
    <>
      <LiveUpdates />
      <WithdrawalRuntime />
      <RsvpSummaryRuntime />
      <MembershipNotifications />
      <FileCacheRuntime />
    </>
  );
}
