import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { useRecord } from '../../../hooks/useRecords';
import { memberKind } from '../../../services/household/kinds';
import type { Who } from '../../../services/household/people';
import { themedStyles, type IconName, type Tone } from '../../../theme';
import { JOINT_ACCOUNT_LABEL } from '../rules/labels';
import { Amount } from './Amount';

interface AmountRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  amountMinor: number;
  amountTone?: Tone;
  /** Who paid or received the amount. */
  person?: Who;
  highlighted?: boolean;
  onPress: () => void;
}

export function AmountRow({ amountMinor, amountTone, person, ...row }: AmountRowProps): ReactElement {
  const { formatAmount } = useMoneyFormat();
  return (
    <Row
      {...row}
      aria-label={[row.title, formatAmount(amountMinor), row.subtitle].filter(Boolean).join(', ')}
      trailing={
        <>
          <Amount amountMinor={amountMinor} tone={amountTone} />
          {person ? <PersonAvatar person={person} /> : null}
        </>
      }
    />
  );
}

function PersonAvatar({ person }: { person: Who }): ReactElement {
  const styles = useStyles();
  const member = useRecord(memberKind, person);
  if (member) return <Avatar member={member} />;
  return (
    <View accessible role="img" aria-label={JOINT_ACCOUNT_LABEL} style={styles.jointAccount}>
      <Icon name="users" size={14} tone="accent" />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes }) => ({
  jointAccount: {
    width: sizes.mark,
    height: sizes.mark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
}));
