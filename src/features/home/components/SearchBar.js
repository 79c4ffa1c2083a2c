import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/ui';
import { isModuleEnabled } from '@/lib/navigation/modules';
import { useTenant } from '@/lib/session/hooks';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

// The hint names the first of these that are enabled.
const HINT_MODULE_KEYS = ['events', 'news', 'files', 'meetings', 'knowledge', 'forms', 'bookings'];
const HINT_TOPIC_COUNT = 3;

export function SearchBar() {
  const { t } = useTranslation();
  const tenant = useTenant();
  const isNarrow = useIsNarrow();
  const topics = HINT_MODULE_KEYS.filter((key) => isModuleEnabled(tenant, key))
    .slice(0, HINT_TOPIC_COUNT)
    .map((key) => t(`home.searchTopics.${key}`))
    .join(', ');
  return (
    <Touchable
      label={t('home.search')}
      onPress={() => router.navigate('/search')}
      className="flex-row items-center gap-3 rounded-full bg-surface px-[18px] py-[15px]"
    >
      <Icon isInline name="search" color="textMuted" />
      <Text color="textMuted" numberOfLines={1} className="flex-1">
        {topics && !isNarrow ? t('home.searchHint', { topics }) : t('home.search')}
      </Text>
    </Touchable>
  );
}
