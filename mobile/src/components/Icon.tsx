import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type IconName, type Tone } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: screen readers and touches pass it by. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.icon}>
      <Feather name={name} size={size} color={colors[tone]} />
    </View>
  );
});

const styles = StyleSheet.create({ icon: { pointerEvents: 'none' } });
