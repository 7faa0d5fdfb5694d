import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';

/** Wipes the phone after a confirmation whose message is `loss`. */
export function StartAfreshButton({ label = 'Start afresh', loss }: { label?: string; loss: string }): ReactElement {
  const session = useSession();
  const confirm = useConfirm();

  async function startAfresh(): Promise<void> {
    const question = { title: `${label}?`, message: loss, confirmLabel: 'Erase and start afresh' };
    if (await confirm({ ...question, destructive: true })) await session.startAfresh();
  }

  return <Button variant="plain" label={label} onPress={startAfresh} />;
}
