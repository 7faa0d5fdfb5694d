import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useConfirm, type Question } from '../../../context/ConfirmContext';
import { usePorts } from '../../../context/PortsContext';
import { useSession } from '../../../context/SessionContext';
import { isAccessGranted } from '../../../services/ports/deviceAuthentication';
import type { RecoveryCredentials } from '../../../services/session/recoveryCode';
import { RECOVERY_PROBLEM_MESSAGES } from '../recoveryMessages';

const RECLAIM_QUESTION: Question = {
  title: 'Use this phone again?',
  message: 'It reconnects with the recovery code that it holds. Any other phone of yours is signed out.',
  confirmLabel: 'Use this phone',
};

/** Reconnects with the recovery code in this phone's keychain. */
export function ReclaimButton(credentials: RecoveryCredentials): ReactElement {
  const { deviceAuthentication } = usePorts();
  const session = useSession();
  const confirm = useConfirm();
  const { error, isPending, mutate } = useMutation({
    async mutationFn() {
      if (!(await confirm(RECLAIM_QUESTION))) return;
      if (!isAccessGranted(await deviceAuthentication.authenticate('Use your recovery code'))) return;
      const problem = await session.recover(credentials);
      if (problem === 'unknownCode')
        throw new Error('The code on this phone no longer works. Choose another way above.');
      if (problem) throw new Error(RECOVERY_PROBLEM_MESSAGES[problem]);
    },
  });

  return (
    <>
      {error && <Notice variant="error" message={error.message} />}
      <Button label="Use this phone again" busy={isPending} onPress={() => mutate()} />
    </>
  );
}
