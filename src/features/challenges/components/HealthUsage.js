import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';

const TOPIC_ICONS = {
  purpose: 'award',
  consent: 'check-circle',
  sharing: 'eye',
  advertising: 'shield',
  deletion: 'trash-2',
};

export function HealthUsage() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <ListRow
          key={topic}
          icon={icon}
          iconTone="soft"
          title={t(`challenges.rationale.${topic}.title`)}
          subtitle={t(`challenges.rationale.${topic}.message`)}
        />
      ))}
    </RowGroup>
  );
}
