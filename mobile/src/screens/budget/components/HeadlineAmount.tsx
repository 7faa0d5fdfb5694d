import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { Amount } from './Amount';

/** The large labelled figure at the top of a summary card. A negative amount is shown in the danger colour. */
export function HeadlineAmount({ label, amountMinor }: { label: string; amountMinor: number }): ReactElement {
  const { formatAmount } = useMoneyFormat();
  return (
    <View accessible role="group" aria-label={`${label}, ${formatAmount(amountMinor)}`}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Amount amountMinor={amountMinor} variant="display" tone={amountMinor < 0 ? 'danger' : 'text'} />
    </View>
  );
}
