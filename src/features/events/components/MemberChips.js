import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui';
import { formatMemberName } from '@/lib/events/formatting';

import { useMemberFilter } from '../useMemberFilter';

const EVERYONE = 'everyone';

export function buildMemberOption(member) {
  return { value: member.id, label: formatMemberName(member) };
}

/** Everyone, You and each dependant, then `trailing`. Renders nothing without a family. */
export function MemberChips({ trailing }) {
  const { t } = useTranslation();
  const { members, hasChoice, selectedId } = useMemberFilter();
  if (!hasChoice) return null;
  const options = members.map(buildMemberOption);
  return (
    <View className="flex-row">
      <View className="flex-1">
        <ChipRow
          label={t('events.family.label')}
          options={[{ value: EVERYONE, label: t('events.family.everyone') }, ...options]}
          value={selectedId ?? EVERYONE}
          onChange={(member) => router.setParams({ member })}
        />
      </View>
      {trailing && <View className="pl-2 pr-4">{trailing}</View>}
    </View>
  );
}
