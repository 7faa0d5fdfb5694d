import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../theme/measures';
import { useSwipeGuardedPress } from './swipeGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the dimming, for a control that draws its own pressed state. */
  onPressChange?: (isPressed: boolean) => void;
}

/**
 * The base of whatever can be tapped: a button by default, dimmed while pressed or disabled. With `accessible={false}`
 * it has no role and takes no focus, so it can contain other controls.
 */
export function Touchable({ style, onPress, onPressChange, accessible = true, ...rest }: TouchableProps): ReactElement {
  const [isDimmed, setIsDimmed] = useState(false);
  const handlePress = useSwipeGuardedPress(onPress);
  const handlePressChange = onPressChange ?? setIsDimmed;

  return (
    <Pressable
      role={accessible ? 'button' : undefined}
      accessible={accessible}
      tabIndex={accessible ? undefined : -1}
      {...rest}
      onPress={handlePress}
      onPressIn={() => handlePressChange(true)}
      onPressOut={() => handlePressChange(false)}
      style={[style, isDimmed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
