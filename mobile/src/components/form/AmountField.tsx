import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { themedStyles } from '../../theme';
import { Text } from '../Text';
import { memoizeField } from './memoizeField';
import { TextField } from './TextField';
import type { FieldProps } from './useField';

interface AmountFieldProps<Values extends FieldValues> extends FieldProps<Values, string | null> {
  autoFocus?: boolean;
}

/** Holds the typed text. The form's schema converts it to minor units with `createAmountInputSchema`. */
export const AmountField = memoizeField(function AmountField<Values extends FieldValues>(
  props: AmountFieldProps<Values>,
): ReactElement {
  const styles = useStyles();
  const { currency, decimalSeparator } = useMoneyFormat();
  return (
    <TextField
      {...props}
      inputMode="decimal"
      autoCorrect={false}
      placeholder={`0${decimalSeparator}00`}
      trailing={
        <Text variant="label" tone="muted" style={styles.currency}>
          {currency}
        </Text>
      }
    />
  );
});

const useStyles = themedStyles(({ spacing }) => ({ currency: { paddingRight: spacing.md } }));
