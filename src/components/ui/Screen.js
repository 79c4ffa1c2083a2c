import { createContext, use } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';
import { PageFade } from './PageFade';
import { BarTextLimit } from './Text';

const PAGE_MARGIN = 16;
const TAB_BAR_CLEARANCE = 84;
const FLOATING_HEADER_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 };

const BottomPaddingContext = createContext(PAGE_MARGIN);

/** Returns the padding that keeps scrolled content clear of the tab bar and the home bar. */
export function useContentPadding() {
  return { paddingHorizontal: PAGE_MARGIN, paddingBottom: use(BottomPaddingContext) };
}

/**
 * The frame of every screen: safe areas, the keyboard, the Offline banner (dated from `query`),
 * a fixed `header`, and a `footer` for the main action. With a `headerBackdrop`, the header floats
 * on that element and the content starts at the top edge of the screen.
 */
export function Screen({ query, header, headerBackdrop, footer, isTab = false, children }) {
  const insets = useSafeAreaInsets();
  const bottomClearance = insets.bottom + (isTab ? TAB_BAR_CLEARANCE : 0);
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-2xl flex-1 self-center">
          <View style={[{ paddingTop: insets.top }, headerBackdrop && FLOATING_HEADER_STYLE]}>
            {headerBackdrop}
            <BarTextLimit>
              <OfflineBanner query={query} />
              {header}
            </BarTextLimit>
          </View>
          <BottomPaddingContext value={PAGE_MARGIN + (footer ? 0 : bottomClearance)}>
            <View className="flex-1">{children}</View>
          </BottomPaddingContext>
          {footer && (
            <View
              className="gap-2 px-4 pt-2"
              style={{ paddingBottom: Math.max(insets.bottom, PAGE_MARGIN) }}
            >
              <PageFade className="-top-4 h-4" />
              <BarTextLimit>{footer}</BarTextLimit>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
