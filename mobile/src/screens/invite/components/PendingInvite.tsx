import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Notice } from '../../../components/Notice';
import { QrCode } from '../../../components/QrCode';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useConfirm, type Question } from '../../../context/ConfirmContext';
import { usePorts } from '../../../context/PortsContext';
import { useSession } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useTimeZone } from '../../../hooks/useToday';
import type { SentInvite } from '../../../services/session/keyring';
import { themedStyles } from '../../../theme';
import { wallClockAt } from '../../../utils/zones';
import { inviteMessage } from '../inviteMessage';

const WITHDRAW: Question = {
  title: 'Withdraw this invite?',
  message: 'Its link and code will stop working. You can make a new one at any time.',
  confirmLabel: 'Withdraw',
  destructive: true,
};

export function PendingInvite({ invite: { link, expiresAt } }: { invite: SentInvite }): ReactElement {
  const styles = useStyles();
  const { clipboard, sharing } = usePorts();
  const session = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const formats = useFormats();
  const expiry = wallClockAt(Date.parse(expiresAt), useTimeZone());
  const withdrawal = useMutation({ mutationFn: () => session.withdrawInvite() });

  async function copy(): Promise<void> {
    await clipboard.copy(link);
    toast('Link copied');
  }

  async function withdraw(): Promise<void> {
    if (await confirm(WITHDRAW)) withdrawal.mutate();
  }

  return (
    <Screen
      title="Invite"
      footer={
        <>
          {withdrawal.error && <Notice variant="error" message={withdrawal.error.message} />}
          <Columns>
            <Button variant="tinted" icon="copy" label="Copy link" onPress={copy} />
            <Button icon="share" label="Share link" onPress={() => sharing.shareText(inviteMessage(link))} />
          </Columns>
        </>
      }
    >
      <Card>
        <View style={styles.status}>
          <Badge label="Pending" />
          <Text variant="caption" tone="muted">
            Expires {formats.date(expiry.date)}, {formats.time(expiry.time)}
          </Text>
        </View>
        <QrCode label="Invite QR code" value={link} />
        <Text variant="caption" tone="muted" centered>
          Have your partner scan this, or send them the link. Anyone who has it can join, so keep it between you.
        </Text>
      </Card>
      <Button variant="plain" label="Withdraw invite" busy={withdrawal.isPending} onPress={withdraw} />
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
