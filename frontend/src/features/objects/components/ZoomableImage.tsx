import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../../theme';
import { createStyles } from './ZoomableImage.styles';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Receives 1 for the next image and -1 for the previous one, while not zoomed in. */
  onSwipe: (step: 1 | -1) => void;
}

export function ZoomableImage({
  uri,
  label,
  onSwipe,
}: ZoomableImageProps): ReactElement {
  const styles = useStyles(createStyles);
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveImage(deltaX: number, deltaY: number): void {
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + deltaX, -maxX, maxX));
    offsetY.set(clamp(offsetY.get() + deltaY, -maxY, maxY));
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveImage(0, 0);
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      moveImage(changeX, changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (
        isCompleted &&
        scale.get() === 1 &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => {
          size.set({ width: layout.width, height: layout.height });
        }}
      >
        <Animated.Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, transformStyle]}
        />
      </View>
    </GestureDetector>
  );
}
