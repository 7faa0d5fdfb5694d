import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useScreenFocusEffect } from '../hooks/useIsScreenFocused';
import { themedStyles } from '../theme';
import { sizes } from '../theme/measures';

/** Pulsing blocks in the shape of the rows that are on their way. */
export function Skeleton({ rows = 3, height = sizes.row }: { rows?: number; height?: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // A preloaded screen stays in its loading state until it is opened, and must not animate meanwhile.
  useScreenFocusEffect(
    useCallback(() => {
      opacity.set(1);
      opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true));
      return () => cancelAnimation(opacity);
    }, [opacity]),
  );

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.rows, pulse]}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  rows: { alignSelf: 'stretch', gap: spacing.sm },
  block: { borderRadius: radii.card, backgroundColor: colors.line },
}));
