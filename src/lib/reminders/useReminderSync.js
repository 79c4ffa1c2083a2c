import { createContext, use } from 'react';

/** How long the sync collects updates before it fetches. */
export const UPDATE_BATCH_MS = 2000;

/** The screens and the background tasks share one instance, and so one queue. */
export const ReminderSyncContext = createContext(null);

export function useReminderSync() {
  return use(ReminderSyncContext);
}
