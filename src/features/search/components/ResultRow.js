import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { DateTile } from '@/components/DateTile';
import { Icon, RowIcon, Text, Touchable } from '@/components/ui';
import { capitalizeText, formatFileSize, joinDetails } from '@/lib/locale/text';
import { findTarget } from '@/lib/navigation/modules';
import { formatShortDay, formatTime } from '@/lib/time/dates';
import { useHasLargeText } from '@/lib/ui/useHasLargeText';
import { usePalette } from '@/theme/ThemeProvider';
import { FONT_FAMILIES } from '@/theme/typography';

function HighlightedText({ segments, ...textProps }) {
  const palette = usePalette();
  const matchStyle = {
    backgroundColor: palette.primarySoft,
    color: palette.text,
    fontFamily: FONT_FAMILIES.bold,
  };
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        <NativeText key={index} style={isMatch && matchStyle}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

/** @param {{result: import('@/lib/api/schema').components['schemas']['SearchResult']}} props */
export function ResultRow({ result, onOpen }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { type, titleSegments, snippetSegments, startsAt, publishedAt, sizeBytes } = result;
  const details = joinDetails(
    startsAt && capitalizeText(formatShortDay(startsAt)),
    startsAt && formatTime(startsAt),
    publishedAt && capitalizeText(formatShortDay(publishedAt)),
    sizeBytes && formatFileSize(sizeBytes),
    result.detail,
  );
  const subtitleSegments = snippetSegments.length > 0 ? snippetSegments : [{ text: details }];

  return (
    <Touchable onPress={() => onOpen(result)} className="flex-row items-center gap-3 px-4 py-3">
      {startsAt && !hasLargeText ? (
        <DateTile date={startsAt} tone="muted" />
      ) : (
        <RowIcon icon={findTarget(type).icon} tone="muted" />
      )}
      <View className="flex-1 gap-0.5">
        {Boolean(result.cancelledAt) && (
          <Text variant="label" color="danger">
            {t('search.cancelled')}
          </Text>
        )}
        <HighlightedText
          variant="rowTitle"
          numberOfLines={hasLargeText ? 8 : 4}
          segments={titleSegments}
        />
        {subtitleSegments[0].text !== '' && (
          <HighlightedText
            variant="caption"
            color="textMuted"
            numberOfLines={hasLargeText ? 4 : 2}
            segments={subtitleSegments}
          />
        )}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}
