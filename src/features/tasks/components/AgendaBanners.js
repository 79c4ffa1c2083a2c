import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useIsOffline, useMembership } from '@/lib/session/hooks';
import { showErrorToast } from '@/lib/ui/toast';

function Banner({ icon, text, trailingIcon, ...touchableProps }) {
  return (
    <Touchable
      className="flex-row items-center gap-2.5 rounded-field bg-warning-soft px-4 py-2"
      {...touchableProps}
    >
      <Icon name={icon} size={16} color="warning" />
      <Text variant="caption" weight="bold" color="warning" className="flex-1">
        {text}
      </Text>
      <Icon name={trailingIcon} color="warning" />
    </Touchable>
  );
}

async function retryAgenda(agenda) {
  const { error } = await agenda.refetch();
  if (error) showErrorToast(error);
}

/** Names each organisation of `agendas` that failed, and links to the active one's waitlists. */
export function AgendaBanners({ agendas }) {
  const { t } = useTranslation();
  const { membershipId, dependants } = useMembership();
  const isOffline = useIsOffline();
  // The Offline banner already dates cached rows.
  const failedAgendas = agendas.filter(({ error, data }) => error && !(isOffline && data));
  const activeAgenda = agendas.find(({ membership }) => membership.id === membershipId);
  const waitlistedCount = activeAgenda?.data?.waitlistedEventCount ?? 0;
  // `waitlistedEventCount` includes the events for which only a dependant is waitlisted.
  const context = dependants.length > 0 ? 'family' : undefined;
  return (
    <View className="gap-2">
      {failedAgendas.map((agenda) => (
        <Banner
          key={agenda.membership.id}
          icon="cloud-off"
          text={t(agenda.data ? 'tasks.scope.outdated' : 'tasks.scope.missing', {
            name: agenda.membership.tenant.name,
          })}
          trailingIcon="rotate-cw"
          accessibilityHint={t('common.retry')}
          onPress={() => retryAgenda(agenda)}
        />
      ))}
      {waitlistedCount > 0 && (
        <Banner
          icon="clock"
          text={t('tasks.waitlisted', { count: waitlistedCount, context })}
          trailingIcon="chevron-right"
          onPress={() => router.navigate('/events?filter=waitlisted')}
        />
      )}
    </View>
  );
}
