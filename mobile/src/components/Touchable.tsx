import { useState, type ReactElement } from 'react';
import { StyleSheet, TouchableWithoutFeedback, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { opacities } from '../theme/measures';
import { useSwipeGuardedPress } from './swipeGuard';

interface TouchableProps extends Omit<ViewProps, 'focusable' | 'hitSlop' | 'importantForAccessibility'> {
  onPress?: (event: GestureResponderEvent) => void;
  onLongPress?: (event: GestureResponderEvent) => void;
  /** Replaces the dimming, for a control that draws its own pressed state. */
  onPressChange?: (isPressed: boolean) => void;
  disabled?: boolean;
}

/**
 * The base of whatever can be tapped: a button by default, dimmed while pressed or disabled. With `accessible={false}`
 * it has no role and takes no focus, so it can contain other controls.
 *
 * `Pressable` would commit the end of a short press separately from its result, and `TouchableOpacity` would add an
 * animated node to every control.
 */
export function Touchable({
  onPress,
  onLongPress,
  onPressChange,
  disabled,
  accessible = true,
  accessibilityState,
  style,
  ...viewProps
}: TouchableProps): ReactElement {
  const [isDimmed, setIsDimmed] = useState(false);
  const handlePress = useSwipeGuardedPress(onPress);
  const handlePressChange = onPressChange ?? setIsDimmed;

  return (
    <TouchableWithoutFeedback
      accessible={accessible}
      accessibilityState={accessibilityState}
      focusable={accessible}
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress}
      onPressIn={() => handlePressChange(true)}
      onPressOut={() => handlePressChange(false)}
    >
      <View
        role={accessible ? 'button' : undefined}
        collapsable={false}
        {...viewProps}
        style={[style, isDimmed && styles.pressed, disabled && styles.disabled]}
      />
    </TouchableWithoutFeedback>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
