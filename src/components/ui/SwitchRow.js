import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/theme/ThemeProvider';

import { ListRow } from './ListRow';

const TRACK_STYLE = { width: 50, height: 30, padding: 3, borderRadius: 15 };
const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12 };
const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const palette = usePalette();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const thumbColor = { backgroundColor: isOn ? palette.onPrimary : palette.surface };
  return (
    <Animated.View
      style={[TRACK_STYLE, { backgroundColor: isOn ? palette.primary : palette.outline }]}
    >
      <Animated.View style={[THUMB_STYLE, thumbColor, thumbPosition]} />
    </Animated.View>
  );
}

/** A ListRow that is one switch, so the whole row is its target. */
export function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...props}
    />
  );
}
