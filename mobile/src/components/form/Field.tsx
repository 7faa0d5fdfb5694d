import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Text } from '../Text';

interface FieldLayoutProps {
  /** Left out where the control shows its own. */
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function Field({ label, hint, error, children }: FieldLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ field: { gap: spacing.xs } }));
