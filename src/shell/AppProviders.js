import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n';
import { SessionContext } from '@/lib/session/hooks';
import { ServicesContext } from '@/services/ServicesContext';

export function AppProviders({ services, session, children }) {
  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </SessionContext>
    </ServicesContext>
  );
}
