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
import { useNavigate } from '../../../navigation/useNavigate';
import { getDataLossQuestion, getExitQuestion, getMembershipState, type MembershipState } from '../membership';

/** Stop sharing, Leave or Erase household. */
export function PartingButton(): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const { open } = useNavigate();
  const household = useHousehold();
  const { me, partner } = usePeople();
  const state = useSyncStatus(({ roster }) => getMembershipState(me, roster));
  const question = getExitQuestion(state, household.name, partner?.displayName);

  const exitActions: Record<MembershipState, () => Promise<void>> = {
    ownerSharing: () => session.stopSharing(),
    partner: () => session.leave((unsent) => confirm(getDataLossQuestion(unsent))),
    ownerAlone: () => session.erase(),
  };
  // Not the current `state`: if the partner leaves while the dialog is open, Stop sharing must not erase.
  const exitMutation = useMutation({ mutationFn: (confirmedState: MembershipState) => exitActions[confirmedState]() });

  async function confirmExit(): Promise<void> {
    const exportFirst = { label: 'Export first', onPress: () => open({ name: 'Export' }) };
    // An owner who stops sharing keeps all data.
    const alternative = state === 'ownerSharing' ? undefined : exportFirst;
    if (await confirm({ ...question, alternative })) exitMutation.mutate(state);
  }

  return (
    <>
      {exitMutation.error && <Notice variant="error" message={failureMessage(exitMutation.error)} />}
      <Button
        variant="danger"
        label={question.confirmLabel}
        busy={exitMutation.isPending}
        onPress={() => void confirmExit()}
      />
    </>
  );
}
