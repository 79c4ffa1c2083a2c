import { createReminderSync } from '@/features/reminders/reminderSync';
import { createDraftStore } from '@/lib/drafts/createDraftStore';
import { createSession } from '@/lib/session/createSession';

/** Constructs the objects that live as long as the process. AppProviders hands them to screens. */
export function createApp(services) {
  const session = createSession(services);
  return {
    services,
    session,
    draftStore: createDraftStore(session, services),
    reminderSync: createReminderSync(session, services),
  };
}
