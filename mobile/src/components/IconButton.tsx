import type { ReactElement } from 'react';
import { useSinglePress } from '../hooks/useSinglePress';
import { themedStyles, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** `primary` is as high as a field, to stand beside one. */
  variant?: keyof typeof TONES;
  tone?: Tone;
  disabled?: boolean;
}

const TONES = { plain: 'text', tinted: 'accent', primary: 'onAccent' } as const;

export function IconButton({ icon, label, onPress, variant = 'plain', tone, disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { press } = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size={21} tone={tone ?? TONES[variant]} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  tinted: { backgroundColor: colors.tint },
  primary: { width: sizes.control, height: sizes.control, backgroundColor: colors.accent },
}));
