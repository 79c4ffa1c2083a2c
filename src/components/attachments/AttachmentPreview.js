import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFileSize } from '@/lib/locale/text';

import { BarTextLimit, RowIcon, Text, Touchable } from '../ui';

const IMAGE_STYLE = { width: '100%', aspectRatio: 4 / 3 };

/** A file's name and size, under its image when `imageUri` loads. Children are its actions. */
export function AttachmentPreview({ attachment: { name, sizeBytes }, imageUri, onOpen, children }) {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState(null);
  const hasImage = Boolean(imageUri) && imageUri !== failedUri;
  return (
    <View className="gap-2">
      {hasImage && (
        <View className="overflow-hidden rounded-xl bg-surface-muted">
          <Image
            accessible
            accessibilityLabel={t('forms.attachments.preview', { name })}
            source={{ uri: imageUri }}
            cachePolicy="none"
            contentFit="contain"
            style={IMAGE_STYLE}
            onError={() => setFailedUri(imageUri)}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <Touchable
          label={t('forms.attachments.open', { name })}
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-2"
        >
          {!hasImage && <RowIcon icon="file-text" />}
          <View className="flex-1 pl-1">
            <Text variant="rowTitle" numberOfLines={3}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatFileSize(sizeBytes)}
            </Text>
          </View>
        </Touchable>
        <BarTextLimit>{children}</BarTextLimit>
      </View>
    </View>
  );
}
