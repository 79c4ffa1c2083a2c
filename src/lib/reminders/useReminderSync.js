import { createContext, use } from 'react';

/** The screens and the background tasks share one instance, and so one queue. */
export const ReminderSyncContext = createContext(null);

export function useReminderSync() {
  return use(ReminderSyncContext);
}
