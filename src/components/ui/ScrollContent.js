import { ScrollView } from 'react-native';

import { useContentPadding } from './Screen';

/** The scrolling body of a Screen, with `gap` points between its children. */
export function ScrollContent({ gap = 10, ...props }) {
  const padding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1, gap, paddingTop: 4, ...padding }}
      {...props}
    />
  );
}
