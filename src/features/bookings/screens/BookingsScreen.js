import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader, SegmentedControl } from '@/components/ui';

import { OwnBookingList } from '../components/OwnBookingList';
import { ResourceList } from '../components/ResourceList';

const VIEWS = ['resources', 'mine'];

function setView(view) {
  router.setParams({ view });
}

export function BookingsScreen() {
  const { t } = useTranslation();
  const view = useLocalSearchParams().view === 'mine' ? 'mine' : 'resources';
  const header = (
    <>
      <ScreenHeader eyebrow={t('bookings.eyebrow')} title={t('modules.bookings')} />
      <View className="px-4 pb-2.5">
        <SegmentedControl
          label={t('bookings.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`bookings.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
    </>
  );
  if (view === 'resources') return <ResourceList header={header} />;
  return <OwnBookingList header={header} onFindSlot={() => setView('resources')} />;
}
