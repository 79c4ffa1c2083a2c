import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState } from 'react';
import { View } from 'react-native';

const SetOpenCountContext = createContext(() => {});

/** Counts the calling sheet as open while `isOpen` is true. */
export function useSheetRegistration(isOpen) {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

/** Renders open sheets above `children`, which VoiceOver and TalkBack then skip. */
export function SheetProvider({ children }) {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          className="flex-1"
          // Flattening this view and restoring it would move every native screen to a new parent.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}
