import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { useTheme, type IconName, type Tone } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative, so it is hidden from screen readers. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[tone]} />;
});
