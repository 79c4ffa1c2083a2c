import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/lib/locale/text';
import { formatRelativeDay, formatTime } from '@/lib/time/dates';
import { useNow } from '@/lib/time/useNow';

import { MessageCard } from './MessageCard';
import { Card, StatusPill, Text } from './ui';

const MAX_HEADING_LENGTH = 120;

/** An administrator's response to something that the member sent. `text` can be empty. */
export function ReplyCard({ icon, tone, label, text, authorName, timestamp }) {
  const { t } = useTranslation();
  const now = useNow();
  const details = joinDetails(authorName, formatRelativeDay(timestamp, now), formatTime(timestamp));
  if (text === '') {
    return (
      <MessageCard icon={icon} tone="surface" cardTone={tone} title={label} message={details} />
    );
  }
  return (
    <Card tone={tone} className="items-start gap-2.5">
      <StatusPill label={label} icon={icon} tone="surface" />
      <Text selectable variant={text.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}>
        {t('forms.quotation', { text })}
      </Text>
      <Text variant="caption" color="textMuted">
        {details}
      </Text>
    </Card>
  );
}
