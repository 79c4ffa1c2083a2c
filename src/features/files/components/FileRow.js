import { router } from 'expo-router';
import { View } from 'react-native';

import { Icon, RowIcon, Text, Touchable } from '@/components/ui';

import { getFileType } from '../fileTypes';
import { FileStatus } from './FileStatus';

export function FileRow({ file }) {
  const { icon, tone } = getFileType(file);
  return (
    <Touchable
      onPress={() => router.navigate(`/files/${file.id}`)}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <RowIcon icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{file.name}</Text>
        <FileStatus file={file} />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}
