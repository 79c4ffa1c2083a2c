import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Icon, Text, Touchable } from '@/components/ui';

export function WaitlistLink({ eventCount }) {
  const { t } = useTranslation();
  if (!eventCount) return null;
  return (
    <Touchable
      onPress={() => router.navigate('/events?filter=waitlisted')}
      className="flex-row items-center gap-2.5 rounded-field bg-warning-soft px-4 py-2"
    >
      <Icon name="clock" size={16} color="warning" />
      <Text variant="caption" weight="bold" color="warning" className="flex-1">
        {t('tasks.waitlisted', { count: eventCount })}
      </Text>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}
