import { View } from 'react-native';

import { IconCircle, Skeleton, SkeletonBlock, Text } from '@/components/ui';

import { getFileType } from '../fileTypes';
import { FileStatus } from './FileStatus';

export function FileSummary({ file, message }) {
  const { icon, tone } = getFileType(file);
  return (
    <View className="items-center gap-2 px-6 pt-20">
      <IconCircle icon={icon} tone={tone} size={76} />
      <Text role="heading" variant="heading" className="max-w-full pt-2 text-center">
        {file.name}
      </Text>
      <FileStatus file={file} isCentered />
      <Text color="textMuted" className="pt-2 text-center">
        {message}
      </Text>
    </View>
  );
}

export function FileSummarySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mt-20 h-20 w-20 self-center" />
      <SkeletonBlock className="mt-2 h-5 w-3/5 self-center" />
      <SkeletonBlock className="h-3 w-2/5 self-center" />
    </Skeleton>
  );
}
