import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ItemList } from '../../components/ItemList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePeople } from '../../hooks/usePeople';
import { useAllRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { HeadlineAmount } from './components/HeadlineAmount';
import { SettlementRow } from './components/SettlementRow';
import { useBalance } from './hooks/useBalance';
import { useDefaultSplit } from './hooks/useDefaultSplit';
import { settlementKind } from './kinds';
import { filterPayments, findDuplicateSettlementIds, hasMember } from './rules/balance';
import { sortNewestFirst } from './rules/expenses';
import { describeDebt, describeSplit } from './rules/labels';

/** The balance and the payments between this phone's member and `params.memberId`. */
export function BalanceScreen({ route: { params } }: ScreenProps<'Balance'>): ReactElement {
  const { memberId, highlightId } = params;
  const { open } = useNavigate();
  const people = usePeople();
  const debt = useBalance(memberId);
  const defaultSplit = useDefaultSplit();
  const allSettlements = useAllRecords(settlementKind);
  const settlements = sortNewestFirst([
    ...filterPayments(allSettlements, people.me.id, memberId),
    ...filterPayments(allSettlements, memberId, people.me.id),
  ]);
  const duplicateIds = findDuplicateSettlementIds(settlements);

  const header = (
    <>
      <Card variant="gradient">
        <HeadlineAmount
          label={debt ? describeDebt(debt, people) : 'You are all square'}
          amountMinor={debt?.amountMinor ?? 0}
        />
        <Text variant="caption" tone="muted">
          From everything that one of you has paid so far, less the payments between you. The joint account counts for
          neither.
        </Text>
      </Card>
      {defaultSplit && hasMember(defaultSplit, memberId) && (
        <Row
          icon="sliders"
          title="How you split"
          subtitle={describeSplit(defaultSplit, people)}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => open({ name: 'SplitForm' })}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Balance"
      scroll={false}
      footer={
        <Button
          icon={debt ? 'check' : 'plus'}
          label={debt ? 'Settle up' : 'Record a payment'}
          onPress={() => open({ name: 'SettlementForm', params: { memberId } })}
        />
      }
    >
      <ItemList
        sections={[{ title: 'Payments', items: settlements }]}
        keyOf={({ id }) => id}
        renderItem={(settlement, highlighted) => (
          <SettlementRow
            settlement={settlement}
            isDuplicate={duplicateIds.has(settlement.id)}
            highlighted={highlighted}
          />
        )}
        highlightKey={highlightId}
        header={header}
        empty={<EmptyState icon="users" message="Payments between you will be listed here." />}
      />
    </Screen>
  );
}
