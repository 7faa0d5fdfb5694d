import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';

interface StartAfreshButtonProps {
  label?: string;
  loss: string;
  /** Adds "Export first" to the confirmation. */
  onExport?: () => void;
}

/** Wipes the phone after a confirmation whose message is `loss`. */
export function StartAfreshButton({ label = 'Start afresh', loss, onExport }: StartAfreshButtonProps): ReactElement {
  const session = useSession();
  const confirm = useConfirm();

  async function startAfresh(): Promise<void> {
    const question = { title: `${label}?`, message: loss, confirmLabel: 'Erase and start afresh' };
    const alternative = onExport && { label: 'Export first', onPress: onExport };
    if (await confirm({ ...question, alternative, destructive: true })) await session.startAfresh();
  }

  return <Button variant="plain" label={label} onPress={startAfresh} />;
}
