import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../theme/measures';
import { useSwipeGuardedPress } from './swipeGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of whatever can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactElement {
  const press = useSwipeGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacities.pressed },
        rest.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
