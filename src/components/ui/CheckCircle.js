import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { Icon } from './Icon';

const CHECK_SPRING = { duration: 250, dampingRatio: 0.55 };
const UNCHECK_TIMING = { duration: 120 };

/** The round indicator inside a control with the role 'checkbox'. */
export function CheckCircle({ isChecked }) {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isChecked ? withSpring(1, CHECK_SPRING) : withTiming(0, UNCHECK_TIMING) }],
  }));
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View className="absolute h-[26px] w-[26px] rounded-full border-2 border-text-muted" />
      <Animated.View style={fillStyle}>
        <View className="h-7 w-7 items-center justify-center rounded-full bg-primary">
          <Icon name="check" size={16} color="onPrimary" />
        </View>
      </Animated.View>
    </View>
  );
}
