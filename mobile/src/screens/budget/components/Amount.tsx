import type { ReactElement } from 'react';
import { Text } from '../../../components/Text';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import type { TextVariant, Tone } from '../../../theme';

interface AmountProps {
  amountMinor: number;
  variant?: TextVariant;
  tone?: Tone;
}

/** An amount in the household's currency. */
export function Amount({ amountMinor, variant = 'strong', tone }: AmountProps): ReactElement {
  const { formatAmount } = useMoneyFormat();
  return (
    <Text variant={variant} tone={tone} maxFontSizeMultiplier={1.4}>
      {formatAmount(amountMinor)}
    </Text>
  );
}
