import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { navigateBack } from '@/lib/navigation/navigation';
import { useIsNarrow } from '@/lib/ui/useIsNarrow';

import { IconButton } from './IconButton';
import { Text } from './Text';

// Fits the longest one-word title between two buttons at 320 points.
const NARROW_TITLE_STYLE = { fontSize: 24, lineHeight: 30 };

export function BackButton({ onPress = navigateBack }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" label={t('common.back')} onPress={onPress} />;
}

/**
 * Children are the actions at the right. A detail screen omits `title` and uses a Headline, and may
 * set `compactTitle` once that has scrolled away.
 */
export function ScreenHeader({ eyebrow, title, compactTitle, hasBack = true, children }) {
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2.5">
      {hasBack && <BackButton />}
      <View className={`min-h-11 flex-1 justify-center ${hasBack ? 'pl-0' : 'pl-1'}`}>
        {Boolean(eyebrow) && (
          <Text variant="label" color="primaryText" numberOfLines={2}>
            {eyebrow}
          </Text>
        )}
        {Boolean(title) && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={2}
            className="-mb-0.5 pb-0.5"
            style={isNarrow && NARROW_TITLE_STYLE}
          >
            {title}
          </Text>
        )}
        {Boolean(compactTitle) && (
          <Text variant="rowTitle" weight="bold" numberOfLines={1}>
            {compactTitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
