import { ScrollView } from 'react-native';

import { ChipGroup } from './ChipGroup';
import { BarTextLimit } from './Text';

const SCROLL_STYLE = { flexGrow: 0, flexShrink: 0 };
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 6 };

/** A ChipGroup on one line that scrolls sideways. */
export function ChipRow(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={SCROLL_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      <BarTextLimit>
        <ChipGroup {...props} />
      </BarTextLimit>
    </ScrollView>
  );
}
