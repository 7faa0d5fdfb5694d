import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import type { TextVariant, Tone } from '../../../theme';

interface AmountProps {
  amountMinor: number;
  variant?: TextVariant;
  tone?: Tone;
}

/** An amount in the household's currency. Touches pass through to the row beneath it. */
export function Amount({ amountMinor, variant = 'strong', tone }: AmountProps): ReactElement {
  const { formatAmount } = useMoneyFormat();
  return (
    <View style={styles.container}>
      <Text variant={variant} tone={tone} maxFontSizeMultiplier={1.4}>
        {formatAmount(amountMinor)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
