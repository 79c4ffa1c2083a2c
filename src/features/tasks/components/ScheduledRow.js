import { router } from 'expo-router';
import { memo } from 'react';

import { ListRow } from '@/components/ui';
import { findTarget } from '@/lib/navigation/modules';

import { formatScheduledDetails } from '../formatting';

/** An event, meeting or booking on the agenda. */
export const ScheduledRow = memo(function ScheduledRow({ entry, now }) {
  const { icon, getPath } = findTarget(entry.type);
  return (
    <ListRow
      icon={icon}
      iconTone="soft"
      title={entry.title}
      subtitle={formatScheduledDetails(entry, now)}
      onPress={() => router.navigate(getPath(entry.id))}
    />
  );
});
