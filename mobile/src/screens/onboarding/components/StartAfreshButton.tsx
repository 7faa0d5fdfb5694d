import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';

/** The way out of a household that will not open. `loss` says what goes with it. */
export function StartAfreshButton({ loss }: { loss: string }): ReactElement {
  const session = useSession();
  const confirm = useConfirm();

  async function startAfresh(): Promise<void> {
    const question = { title: 'Start afresh?', message: loss, confirmLabel: 'Erase and start afresh' };
    if (await confirm({ ...question, destructive: true })) await session.startAfresh();
  }

  return <Button variant="plain" label="Start afresh" onPress={startAfresh} />;
}
