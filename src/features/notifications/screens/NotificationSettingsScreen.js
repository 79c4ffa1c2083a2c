import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonHeading, SkeletonRows } from '@/components/ui';

import { DeliveryTestCard } from '../components/DeliveryTestCard';
import { GroupSection } from '../components/GroupSection';
import { PermissionCard } from '../components/PermissionCard';
import { PreferencesScreen } from '../components/PreferencesScreen';
import { QuietHoursCard } from '../components/QuietHoursCard';
import { UnsubscribedSection } from '../components/UnsubscribedSection';

function SettingsSkeleton() {
  return (
    <Skeleton>
      <SkeletonRows rowCount={2} />
      <SkeletonRows rowCount={1} />
      <SkeletonHeading />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <PreferencesScreen title={t('notifications.title')} skeleton={<SettingsSkeleton />}>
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
