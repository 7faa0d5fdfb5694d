import { use, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { IsConfirmingContext } from '../context/ConfirmContext';
import { useSinglePress } from '../hooks/useSinglePress';
import { themedStyles, useTheme, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button as data, for the controls that draw their own. */
export interface Action {
  label: string;
  icon?: IconName;
  /** While a promise that it gives is pending, the button is busy and takes no second tap. */
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  /** For use inside a row or a card. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Where the label alone does not say what it acts on. */
  'aria-label'?: string;
}

const TONES = { primary: 'onAccent', tinted: 'accent', danger: 'danger', plain: 'accent' } as const;

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  compact,
  busy,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { press, isRunning } = useSinglePress(onPress);
  const isBusy = busy || isRunning;
  // An action that awaits a confirmation has not started. The conditional `use` keeps idle buttons from re-rendering.
  const hasSpinner = isBusy && !use(IsConfirmingContext);
  const tone = TONES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={hasSpinner}
      {...rest}
      onPress={isBusy ? undefined : press}
      style={[styles.button, styles[variant], compact && styles.compact]}
    >
      {hasSpinner ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, spacing, radii, sizes }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.target },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.tint },
  danger: { borderWidth: 1, borderColor: colors.danger },
  plain: { minHeight: sizes.target },
  label: { flexShrink: 1 },
}));
