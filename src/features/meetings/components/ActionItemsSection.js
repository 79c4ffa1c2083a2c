import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui';

import { ActionItemRow } from './ActionItemRow';

export function ActionItemsSection({ meeting }) {
  const { t } = useTranslation();
  if (meeting.actionItems.length === 0) return null;
  return (
    <Section title={t('meetings.actionItems')}>
      <RowGroup>
        {meeting.actionItems.map((item) => (
          <ActionItemRow key={item.id} meeting={meeting} item={item} />
        ))}
      </RowGroup>
    </Section>
  );
}
