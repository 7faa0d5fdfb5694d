import type { RecoveryProblem } from '../../services/session/reconnection';
import { CODE_LENGTH, GROUP_LENGTH, type RecoveryCodeError } from '../../services/session/recoveryCode';
import { counted } from '../../utils/text';

export const RECOVERY_PROBLEM_MESSAGES: Record<RecoveryProblem, string> = {
  unknownCode: 'This server does not know that code. Check the server’s address, and that the code is your latest.',
  otherMember: 'That is your partner’s code, and would sign their phone out. Use your own, or an invite.',
  otherHousehold: 'That code is not for the household on this phone, so nothing has changed.',
};

export function formatRecoveryCodeError(error: RecoveryCodeError): string {
  switch (error.type) {
    case 'invalidCharacter':
      return `A recovery code never has “${error.character}” in it.${error.character === 'U' ? ' It may be a V.' : ''}`;
    case 'groupLength':
      return `Group ${error.groupNumber} has ${counted(error.length, 'character', 'characters')}, but needs ${GROUP_LENGTH}.`;
    case 'length':
      if (error.length === 0) return 'Enter your recovery code.';
      return `A recovery code has ${CODE_LENGTH} letters and digits, but this has ${error.length}.`;
    case 'checksum': {
      const { groupNumbers } = error;
      if (groupNumbers.length === 1) return `There is a typing error in group ${groupNumbers.join()}.`;
      return `There are typing errors in groups ${groupNumbers.slice(0, -1).join(', ')} and ${groupNumbers.slice(-1).join()}.`;
    }
  }
}
