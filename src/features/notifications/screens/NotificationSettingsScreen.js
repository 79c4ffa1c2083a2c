import { useTranslation } from 'react-i18next';

import { DeliveryTestCard } from '../components/DeliveryTestCard';
import { GroupSection } from '../components/GroupSection';
import { PermissionCard } from '../components/PermissionCard';
import { PreferencesScreen } from '../components/PreferencesScreen';
import { QuietHoursCard } from '../components/QuietHoursCard';
import { UnsubscribedSection } from '../components/UnsubscribedSection';

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <PreferencesScreen title={t('notifications.title')}>
      {({ results, quietHours }) => (
        <>
          <PermissionCard />
          <DeliveryTestCard />
          {quietHours && <QuietHoursCard quietHours={quietHours} />}
          <GroupSection allPreferences={results} />
          <UnsubscribedSection allPreferences={results} />
        </>
      )}
    </PreferencesScreen>
  );
}
