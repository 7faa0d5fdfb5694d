import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';

interface InputBoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

/** The outline that typed and picked values share. */
export function InputBox({ focused, invalid, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
