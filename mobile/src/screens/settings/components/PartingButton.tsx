import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { failureMessage } from '../../../components/form/failureMessage';
import { Notice } from '../../../components/Notice';
import { useConfirm } from '../../../context/ConfirmContext';
import { useSession } from '../../../context/SessionContext';
import { useHousehold } from '../../../hooks/useHousehold';
import { usePeople } from '../../../hooks/usePeople';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { lossQuestion, partingQuestion, standingOf, type Standing } from '../standing';

/** Stop sharing, Leave or Erase household. */
export function PartingButton(): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const household = useHousehold();
  const { me, partner } = usePeople();
  const standing = useSyncStatus(({ roster }) => standingOf(me, roster));
  const question = partingQuestion(standing, household.name, partner?.displayName);

  const deeds: Record<Standing, () => Promise<void>> = {
    ownerSharing: () => session.stopSharing(),
    partner: () => session.leave((unsent) => confirm(lossQuestion(unsent))),
    ownerAlone: () => session.erase(),
  };
  // The standing that was asked about is passed in: if the partner leaves meanwhile, Stop sharing must not erase.
  const parting = useMutation({ mutationFn: (asked: Standing) => deeds[asked]() });

  async function askAndPart(): Promise<void> {
    if (await confirm(question)) parting.mutate(standing);
  }

  return (
    <>
      {parting.error && <Notice variant="error" message={failureMessage(parting.error)} />}
      <Button
        variant="danger"
        label={question.confirmLabel}
        busy={parting.isPending}
        onPress={() => void askAndPart()}
      />
    </>
  );
}
