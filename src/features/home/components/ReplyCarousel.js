import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, {
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { Section } from '@/components/ui';
import { useClashFinder } from '@/lib/agenda/useClashFinder';
import { useEventClashFinder } from '@/lib/events/useEventClashFinder';
import { useDebouncedValue } from '@/lib/ui/useDebouncedValue';

import { EventReplyCard, MeetingReplyCard } from './ReplyCards';

const CARD_BY_TYPE = { event: EventReplyCard, meeting: MeetingReplyCard };
const PAGE_MARGIN = 16;
const CARD_GAP = 8;
// With several cards each is this much narrower, so that the edge of the next one shows.
const PREVIEW_WIDTH = 24;
// The second tap of a double tap must not answer the card that takes the first one's position.
const PRESS_BLOCK_DURATION_MS = 400;

/** `omittedCount` more entries follow, which Home loads once these are answered. */
export function ReplyCarousel({ entries, omittedCount, now }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [scrollIndex, setScrollIndex] = useState(0);
  const clashFinderByType = {
    event: useEventClashFinder(now, { shouldFetch: false }),
    meeting: useClashFinder({ shouldFetch: false }),
  };
  const idsKey = entries.map(({ id }) => id).join();
  const isSettled = useDebouncedValue(idsKey, PRESS_BLOCK_DURATION_MS) === idsKey;
  const cardWidth = width - 2 * PAGE_MARGIN - (entries.length > 1 ? PREVIEW_WIDTH : 0);
  const snapInterval = cardWidth + CARD_GAP;
  const position = Math.min(Math.max(scrollIndex + 1, 1), entries.length);
  const total = entries.length + omittedCount;

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab reports no width.
    if (layout.width === 0 || layout.width === width) return;
    setWidth(layout.width);
    setScrollIndex(0);
  }

  function renderCard(entry) {
    const ReplyCard = CARD_BY_TYPE[entry.type];
    const findClashes = clashFinderByType[entry.type];
    return (
      <Animated.View
        key={entry.id}
        layout={LinearTransition}
        exiting={FadeOut}
        style={{ width: cardWidth }}
      >
        <ReplyCard entry={entry} clashes={findClashes(entry.detail)} now={now} />
      </Animated.View>
    );
  }

  return (
    <Section
      title={t('home.replies.title')}
      detail={total > 1 && t('home.replies.position', { position, total })}
    >
      <View
        className="-mx-4"
        style={{ pointerEvents: isSettled ? 'auto' : 'none' }}
        onLayout={handleLayout}
      >
        {/* The key remounts the cards at a new width, which would otherwise be animated. */}
        <LayoutAnimationConfig key={width} skipExiting>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            decelerationRate="fast"
            snapToInterval={snapInterval}
            scrollEventThrottle={50}
            contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: PAGE_MARGIN }}
            onScroll={({ nativeEvent }) =>
              setScrollIndex(Math.round(nativeEvent.contentOffset.x / snapInterval))
            }
          >
            {entries.map(renderCard)}
          </ScrollView>
        </LayoutAnimationConfig>
      </View>
    </Section>
  );
}
