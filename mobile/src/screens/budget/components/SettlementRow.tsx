import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { usePeople } from '../../../hooks/usePeople';
import { useRecords } from '../../../hooks/useRecords';
import { themedStyles } from '../../../theme';
import { confirmSeparatePayment } from '../edits/settlements';
import { settlementKind, type Settlement } from '../kinds';
import { describePayment } from '../rules/labels';
import { Amount } from './Amount';

interface SettlementRowProps {
  settlement: Settlement;
  /** A suspected duplicate does not count towards the balance until it is confirmed. */
  isDuplicate: boolean;
  highlighted: boolean;
}

export function SettlementRow({ settlement, isDuplicate, highlighted }: SettlementRowProps): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const showToast = useToast();
  const people = usePeople();
  const formats = useFormats();
  const { formatAmount } = useMoneyFormat();
  const { id, payerId, payeeId, amountMinor, date } = settlement;

  function handleDelete(): void {
    records.remove(settlementKind, id);
    showToast('Payment deleted', { onUndo: () => records.restore(settlementKind, settlement) });
  }

  return (
    <View style={styles.container}>
      <Row
        title={describePayment(payerId, payeeId, people)}
        subtitle={formats.date(date)}
        struck={isDuplicate}
        highlighted={highlighted}
        trailing={
          <>
            <Amount amountMinor={amountMinor} tone={isDuplicate ? 'muted' : 'text'} />
            <IconButton
              icon="trash-2"
              tone="muted"
              label={`Delete payment of ${formatAmount(amountMinor)}`}
              onPress={handleDelete}
            />
          </>
        }
      />
      {isDuplicate && (
        <Notice
          message="You both settled up before your phones had synced, so this payment is not counted."
          action={{ label: 'Count it too', onPress: () => confirmSeparatePayment(records, settlement) }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ container: { gap: spacing.xs } }));
