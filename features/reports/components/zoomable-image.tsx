import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getZoomLayout, type Size } from '../zoom-layout';
import { Screenshot } from './screenshot';

/** How far a drag on an image that is not zoomed must go to change the image. */
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  imageSize: Size;
  viewport: Size;
  /** Changing it zooms. A pinch or a double tap reports its result through `onZoomChange`. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  /** `step` is 1 for the next image and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

export function ZoomableImage(props: ZoomableImageProps) {
  const { uri, imageSize, viewport, isZoomed, onZoomChange, onSwipe } = props;
  const { fittedSize, readingScale, maxScale } = getZoomLayout(imageSize, viewport);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (isZoomed === scale.get() > 1) return;
    const topOffset = Math.max(0, (fittedSize.height * readingScale - viewport.height) / 2);
    scale.set(withTiming(isZoomed ? readingScale : 1));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(isZoomed ? topOffset : 0));
  }, [isZoomed, readingScale, fittedSize.height, viewport.height, scale, offsetX, offsetY]);

  /** Moves the image, but never an edge of it past the same edge of the viewport. */
  function setOffset(x: number, y: number) {
    'worklet';
    const maxX = Math.max(0, (fittedSize.width * scale.get() - viewport.width) / 2);
    const maxY = Math.max(0, (fittedSize.height * scale.get() - viewport.height) / 2);
    offsetX.set(clamp(x, -maxX, maxX));
    offsetY.set(clamp(y, -maxY, maxY));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, maxScale);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      const x = focalX - viewport.width / 2;
      const y = focalY - viewport.height / 2;
      scale.set(nextScale);
      setOffset(x + (offsetX.get() - x) * ratio, y + (offsetY.get() - y) * ratio);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => setOffset(offsetX.get() + changeX, offsetY.get() + changeY))
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .runOnJS(true)
    .onEnd(() => onZoomChange(!isZoomed));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.viewport]}>
        <Animated.View style={[fittedSize, transformStyle]}>
          <Screenshot uri={uri} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
