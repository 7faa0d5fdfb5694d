import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useHousehold } from '../../../hooks/useHousehold';
import { usePeople } from '../../../hooks/usePeople';
import { useToday } from '../../../hooks/useToday';
import type { RecoveryCredentials } from '../../../services/session/recoveryCode';
import { formatRecoveryNote, renderRecoverySheet } from '../rules/recoverySheet';

export function SaveCodeButtons(credentials: RecoveryCredentials): ReactElement {
  const { printer, sharing } = usePorts();
  const toast = useToast();
  const sheet = {
    ...credentials,
    memberName: usePeople().me.displayName,
    householdName: useHousehold().name,
    formattedDate: useFormats().date(useToday()),
  };

  async function handlePrint(): Promise<void> {
    try {
      await printer.printHtml(await renderRecoverySheet(sheet));
    } catch {
      toast('Printing did not work. Save the code or write it down instead.');
    }
  }

  return (
    <Columns>
      <Button variant="tinted" icon="share" label="Save" onPress={() => sharing.shareText(formatRecoveryNote(sheet))} />
      <Button variant="tinted" icon="printer" label="Print" onPress={handlePrint} />
    </Columns>
  );
}
