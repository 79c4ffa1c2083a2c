import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/lib/api/errorMessages';
import { navigateHome } from '@/lib/navigation/navigation';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

/** `action` holds the props of the Button that offers the next step. */
export function EmptyState({ icon, tone = 'soft', title, message, action }) {
  const paddingClasses = useIsNarrow() ? 'px-1 pt-8' : 'px-6 pt-20';
  return (
    <View className={`items-center gap-2 pb-10 ${paddingClasses}`}>
      <IconCircle icon={icon} tone={tone} size={76} />
      <Text role="heading" variant="heading" className="self-stretch pt-2 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="self-stretch text-center">
        {message}
      </Text>
      {action && <Button size="small" className="mt-3" {...action} />}
    </View>
  );
}

export function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: () => onRetry() };
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={title}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

export function UnavailableState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="slash"
      tone="muted"
      title={t('common.unavailable.title')}
      message={t('common.unavailable.message')}
      action={{ label: t('common.goHome'), onPress: navigateHome }}
    />
  );
}

/** What a screen shows in place of the content of `query`: unavailable, error or `skeleton`. */
export function QueryPlaceholder({ query, errorTitle, skeleton }) {
  if (query.error?.status === 404) return <UnavailableState />;
  if (query.error && !query.isFetching) {
    return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
