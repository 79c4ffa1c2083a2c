import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider, Icon, IconLabel, ListRow, Touchable } from '@/components/ui';
import { i18n } from '@/i18n';
import { capitalizeText, joinDetails } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';

import { getDueState } from '../dueState';
import { useHolderLabel } from '../useHolderLabel';
import { DuePill } from './DuePill';

function formatDueDate(dueBack, { status }) {
  if (dueBack === null) return i18n.t('assets.noDueDate');
  const day = formatShortDay(dueBack);
  return status === 'notDue' ? i18n.t('assets.dueBackOn', { day }) : day;
}

export function AssetCard({ asset: { id, tag, name, condition, dueBack, dependantId }, now }) {
  const holderLabel = useHolderLabel(dependantId);
  const dueState = getDueState(dueBack, now);
  return (
    <Touchable
      className="rounded-card bg-surface pt-1"
      onPress={() => router.navigate(`/my-assets/${id}`)}
    >
      <ListRow
        icon="package"
        iconTone={dueState.tone}
        title={name}
        subtitle={joinDetails(holderLabel, tag, condition)}
        trailing={<Icon name="chevron-right" color="textMuted" />}
      />
      <Divider />
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-2 px-4 py-2.5">
        <IconLabel icon="calendar" label={capitalizeText(formatDueDate(dueBack, dueState))} />
        <DuePill dueState={dueState} />
      </View>
    </Touchable>
  );
}
