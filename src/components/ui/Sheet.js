import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast } from '@/lib/ui/toast';
import { useServices } from '@/services/ServicesContext';

import { PageFade } from './PageFade';
import { useSheetRegistration } from './SheetProvider';
import { BarTextLimit, Text } from './Text';

export const IsInSheetContext = createContext(false);

function SheetBackdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  );
}

function SheetBackground({ style }) {
  return (
    <View className="rounded-t-sheet border border-surface-muted bg-background" style={style} />
  );
}

function SheetHandle() {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-10 rounded-full bg-outline opacity-50" />
    </View>
  );
}

function SheetContent({ isOpen, eyebrow, title, message, children }) {
  return (
    <IsInSheetContext value={true}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-2xl gap-3 self-center px-4 pt-2"
        // A second tap on a closing sheet must not repeat its action.
        style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
      >
        <View className="gap-1.5 px-1">
          {Boolean(eyebrow) && (
            <Text variant="label" color="primaryText" className="-mb-1">
              {eyebrow}
            </Text>
          )}
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && <Text color="textMuted">{message}</Text>}
        </View>
        {children}
      </View>
    </IsInSheetContext>
  );
}

/**
 * A bottom sheet with a `title` and children, mounted only while shown. `eyebrow`, `message` and
 * `footer`, which stays in view while the children scroll, are optional.
 * It calls `onClose` when a drag, the backdrop or Android's Back dismisses it. While closing it
 * keeps its last content, so a caller may clear its state at once.
 */
export function Sheet(props) {
  const { isOpen, onClose } = props;
  const insets = useSafeAreaInsets();
  const { backHandler } = useServices();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const [content, setContent] = useState(props);
  if (isOpen && content !== props) setContent(props);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + 16;
  useSheetRegistration(isOpen);

  useEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    // A sheet rises only above a keyboard that one of its own inputs opened.
    Keyboard.dismiss();
    // A toast would cover the sheet's controls.
    hideToast();
    modal.present();
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      modal.dismiss();
      return true;
    });
    return () => {
      subscription.remove();
      // dismiss() on a modal that is already dismissed blocks its next present().
      if (isPresentedRef.current) modal.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen, backHandler]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      topInset={insets.top + 12}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent
          isOpen={isOpen}
          eyebrow={content.eyebrow}
          title={content.title}
          message={content.message}
        >
          {content.children}
        </SheetContent>
        <View style={{ height: content.footer ? footerHeight + 12 : bottomPadding }} />
      </BottomSheetScrollView>
      {content.footer && (
        <View
          className="w-full max-w-2xl self-center bg-background px-4 pt-1"
          // The sheet takes its height from the scrolled content, whose spacer the footer covers.
          style={{
            marginTop: -footerHeight,
            paddingBottom: bottomPadding,
            pointerEvents: isOpen ? 'auto' : 'none',
          }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <PageFade className="-top-3 h-3" />
          <BarTextLimit>{content.footer}</BarTextLimit>
        </View>
      )}
    </BottomSheetModal>
  );
}
