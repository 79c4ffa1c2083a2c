import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n';
import { DraftStoreContext } from '@/lib/drafts/hooks';
import { ReminderSyncContext } from '@/lib/reminders/useReminderSync';
import { SessionContext } from '@/lib/session/hooks';
import { ServicesContext } from '@/services/ServicesContext';

/** `app` comes from createApp. */
export function AppProviders({ app, children }) {
  return (
    <ServicesContext value={app.services}>
      <SessionContext value={app.session}>
        <DraftStoreContext value={app.draftStore}>
          <ReminderSyncContext value={app.reminderSync}>
            <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
          </ReminderSyncContext>
        </DraftStoreContext>
      </SessionContext>
    </ServicesContext>
  );
}
