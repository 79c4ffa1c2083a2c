import { useTranslation } from 'react-i18next';

import { RetryCard } from '@/components/RetryCard';
import { RowGroup, Section, Skeleton, SkeletonBlock } from '@/components/ui';

import { ActionItemRow } from './ActionItemRow';

function ActionItemsPlaceholder({ query }) {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock className="h-[68px]" />
      </Skeleton>
    );
  }
  return <RetryCard title={t('meetings.actionItemsLoadFailed')} query={query} />;
}

/** `query` holds the meeting, whose action items load after the fields from the list. */
export function ActionItemsSection({ query }) {
  const { t } = useTranslation();
  const { id, actionItems } = query.data;
  if (actionItems?.length === 0) return null;
  return (
    <Section title={t('meetings.actionItems')}>
      {actionItems ? (
        <RowGroup>
          {actionItems.map((item) => (
            <ActionItemRow key={item.id} meetingId={id} item={item} />
          ))}
        </RowGroup>
      ) : (
        <ActionItemsPlaceholder query={query} />
      )}
    </Section>
  );
}
