import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { themedStyles } from '../theme';
import { INITIAL_ZOOM, panBy, toggleZoom, zoomBy } from '../utils/zoom';
import { IconButton } from './IconButton';

/** Fills its parent. Zooms `children` by pinch, double tap or button, and pans them by dragging. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue({ ...INITIAL_ZOOM });

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
          zoom.set(zoomBy(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
        ),
        Gesture.Pan()
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => zoom.set(panBy(zoom.get(), { x: changeX, y: changeY }, viewport))),
        Gesture.Tap()
          .numberOfTaps(2)
          .maxDistance(24)
          .onStart(({ x, y }) => zoom.set(withTiming(toggleZoom(zoom.get(), { x, y }, viewport)))),
      ),
    [viewport, zoom],
  );

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function handleZoomPress(): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    zoom.set(withTiming(toggleZoom(zoom.get(), center, viewport)));
  }

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        {/* Not transformed, so that gestures report viewport coordinates. */}
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, transform]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <IconButton variant="tinted" icon="zoom-in" label="Zoom in or out" onPress={handleZoomPress} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  button: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
}));
