import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useTheme, type IconName } from '../theme';
import { Icon } from './Icon';
import { InputBox } from './InputBox';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box, as in quick add. Forms use `TextField`. */
export function Input({ label, icon, trailing, invalid, onFocus, onBlur, ...rest }: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputBox focused={isFocused} invalid={invalid}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={18} tone="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        {...rest}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && (rest.numberOfLines ? styles.fitted : styles.multiline)]}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = themedStyles(({ colors, spacing, typography }) => ({
  icon: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    // No line height: iOS would push a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fitted: { alignSelf: 'center', maxHeight: 116, paddingTop: spacing.md },
  multiline: { minHeight: 116, maxHeight: 220, textAlignVertical: 'top' },
}));
