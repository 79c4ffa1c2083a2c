import { View } from 'react-native';

import { Avatar, Text } from '@/components/ui';

import { VisitStatusPill } from './VisitStatusPill';

/** The guest's name and state, drawn like a visitor's pass. */
export function VisitorCard({ visit }) {
  const { visitorName, company, status } = visit;
  return (
    <View className="overflow-hidden rounded-lead bg-surface">
      <View className={`h-20 ${status === 'left' ? 'bg-surface-muted' : 'bg-primary'}`} />
      <View className="-mt-11 items-center gap-1 px-4 pb-5">
        <View className="mb-1 rounded-full bg-surface p-1">
          <Avatar name={visitorName} size={80} />
        </View>
        <Text role="heading" variant="title" className="max-w-full text-center">
          {visitorName}
        </Text>
        {Boolean(company) && (
          <Text color="textMuted" className="max-w-full text-center">
            {company}
          </Text>
        )}
        <View className="pt-2">
          <VisitStatusPill visit={visit} />
        </View>
      </View>
    </View>
  );
}
