import { Image } from 'expo-image';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
// expo-image decodes an image at its view's size, so a view twice as large stays sharp when
// zoomed. Decoding at full size would crash Android above 25 megapixels.
const DOUBLE_RESOLUTION_STYLE = {
  position: 'absolute',
  top: '-50%',
  left: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
};

/** Limits `offset` so that the scaled image still covers a viewport side of `length`. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** An image that fits the screen, and zooms with a pinch or a double tap. */
export function ZoomableImage({ uri, label, onError }) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, viewport.get().width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, viewport.get().height, scale.get()));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), viewport.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), viewport.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
      >
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            // The file is already local, and a second copy would outlast its removal.
            cachePolicy="none"
            style={DOUBLE_RESOLUTION_STYLE}
            onError={onError}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
