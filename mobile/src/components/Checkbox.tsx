import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  /** What a screen reader says. */
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.circle, checked && styles.checked]}>
        {checked && <Icon name="check" size={15} tone="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.target,
    // The circle lines up with the text around it, and the target fills its row from the edge up to the title.
    alignSelf: 'stretch',
    marginLeft: -spacing.lg,
    paddingLeft: spacing.lg,
    marginRight: -spacing.md,
    paddingRight: spacing.md,
    justifyContent: 'center',
  },
  circle: {
    width: sizes.mark,
    height: sizes.mark,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
  checked: { borderColor: colors.done, backgroundColor: colors.done },
}));
