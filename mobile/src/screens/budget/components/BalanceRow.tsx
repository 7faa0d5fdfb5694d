import { memo, type ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { usePeople } from '../../../hooks/usePeople';
import { useNavigate } from '../../../navigation/useNavigate';
import type { Member } from '../../../services/household/kinds';
import { useBalance } from '../hooks/useBalance';
import { describeDebt } from '../rules/labels';

/** Who owes whom, between this phone's member and `member`. A former partner is shown only until settled. */
export const BalanceRow = memo(function BalanceRow({ member }: { member: Member }): ReactElement | null {
  const { open } = useNavigate();
  const people = usePeople();
  const { formatAmount } = useMoneyFormat();
  const debt = useBalance(member.id);
  if (!debt && member.id !== people.partner?.id) return null;

  return (
    <Row
      strong
      leading={<Avatar member={member} />}
      title={debt ? `${describeDebt(debt, people)} ${formatAmount(debt.amountMinor)}` : 'You are all square'}
      subtitle={debt ? 'See the balance and settle up' : 'See the balance and how you split'}
      trailing={<Icon name="chevron-right" tone="muted" />}
      onPress={() => open({ name: 'Balance', params: { memberId: member.id } })}
    />
  );
});
