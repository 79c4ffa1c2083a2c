import { useTranslation } from 'react-i18next';

import { ListSkeleton, QueryScroll, Screen, ScreenHeader, Text } from '@/components/ui';
import { useTenant } from '@/lib/session/hooks';

import { usePreferencesQuery } from '../api';

/** The frame of both settings screens. `children` is a function of the preferences page. */
export function PreferencesScreen({ title, skeleton = <ListSkeleton />, children }) {
  const { t } = useTranslation();
  const tenant = useTenant();
  const query = usePreferencesQuery();
  return (
    <Screen query={query} header={<ScreenHeader eyebrow={tenant.name} title={title} />}>
      <QueryScroll
        query={query}
        errorTitle={t('notifications.settings.loadFailed')}
        skeleton={skeleton}
      >
        {(page) => (
          <>
            {children(page)}
            <Text variant="caption" color="textMuted" className="px-1 text-center">
              {t('notifications.settings.footer')}
            </Text>
          </>
        )}
      </QueryScroll>
    </Screen>
  );
}
