import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/api/errorMessages';

import { MessageCard } from './MessageCard';
import { Button } from './ui';

/** The error of `query`, for one part of a screen whose other parts stay usable. */
export function RetryCard({ title, query }) {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon="cloud-off"
      tone="warning"
      title={title}
      message={getErrorMessage(query.error)}
    >
      <Button label={t('common.retry')} size="small" onPress={() => query.refetch()} />
    </MessageCard>
  );
}
