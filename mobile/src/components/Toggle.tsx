import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { themedStyles } from '../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB = 24;
const TRAVEL = 20;

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 140 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes }) => ({
  target: { height: sizes.target, alignItems: 'flex-start', justifyContent: 'center' },
  track: { padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  on: { backgroundColor: colors.accent },
  thumb: { width: THUMB, height: THUMB, marginRight: TRAVEL, borderRadius: radii.round, backgroundColor: colors.card },
}));
