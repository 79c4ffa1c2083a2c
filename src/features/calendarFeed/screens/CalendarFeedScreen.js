import { useTranslation } from 'react-i18next';

import { MessageCard } from '@/components/MessageCard';
import { Headline, Screen, ScreenHeader, ScrollContent, Text } from '@/components/ui';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { useSessionState } from '@/lib/session/hooks';
import { listActiveMemberships } from '@/lib/session/selectors';
import { useNow } from '@/lib/time/useNow';

import { FeedCard } from '../components/FeedCard';

const FEED_MODULE_KEYS = ['events', 'meetings', 'bookings'];

export function CalendarFeedScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const account = useSessionState((state) => state.account);
  const tenants = listActiveMemberships(account)
    .map(({ tenant }) => tenant)
    .filter((tenant) => FEED_MODULE_KEYS.some((key) => isModuleEnabled(tenant, key)));
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent>
        <Headline eyebrow={t('calendarFeed.eyebrow')} title={t('calendarFeed.title')} />
        <Text color="textMuted" className="px-1">
          {t('calendarFeed.intro')}
        </Text>
        {tenants.map((tenant) => (
          <FeedCard key={tenant.id} tenant={tenant} now={now} />
        ))}
        {tenants.length > 0 ? (
          <Text variant="caption" color="textMuted" className="px-1">
            {t('calendarFeed.footnote')}
          </Text>
        ) : (
          <MessageCard
            icon="calendar"
            title={t('calendarFeed.empty.title')}
            message={t('calendarFeed.empty.message')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
