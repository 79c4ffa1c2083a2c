import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenHeader, SegmentedControl } from '@/components/ui';
import { formatMonth } from '@/lib/time/dates';

const VIEWS = ['list', 'month'];

export function EventsHeader({ view, month }) {
  const { t } = useTranslation();
  return (
    <ScreenHeader hasBack={false} eyebrow={formatMonth(month)} title={t('modules.events')}>
      <SegmentedControl
        isCompact
        label={t('events.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`events.views.${value}`) }))}
        value={view}
        onChange={(value) => router.setParams({ view: value, filter: undefined })}
      />
    </ScreenHeader>
  );
}
