import type { Roster } from '@twofold/protocol';
import type { Question } from '../../context/ConfirmContext';
import type { Member } from '../../services/household/kinds';
import { counted } from '../../utils/text';

export type MembershipState = 'ownerAlone' | 'ownerSharing' | 'partner';

/** The roster decides, since it tells of a partner before their profile has arrived. */
export function getMembershipState({ role }: Pick<Member, 'role'>, roster: Roster | null): MembershipState {
  if (role === 'partner') return 'partner';
  return roster && roster.members.length > 1 ? 'ownerSharing' : 'ownerAlone';
}

/** The confirmation for the one exit action that each membership state allows. */
export function getExitQuestion(state: MembershipState, householdName: string, partnerName = 'Your partner'): Question {
  const questions = {
    ownerSharing: {
      title: 'Stop sharing?',
      message: `${partnerName} will be removed from ${householdName}, and it will be erased from their phone when that next connects. Changes they have not synced will be lost. You keep everything.`,
      confirmLabel: 'Stop sharing',
    },
    partner: {
      title: 'Leave this household?',
      message: `Everything in ${householdName} will be erased from this phone. ${partnerName} keeps it all, including what you added. To come back, you will need a new invite.`,
      confirmLabel: 'Leave',
    },
    ownerAlone: {
      title: 'Erase this household?',
      message: `Everything in ${householdName} will be erased from this phone and from the server. This cannot be undone.`,
      confirmLabel: 'Erase household',
    },
  };
  return { ...questions[state], destructive: true };
}

export function getDataLossQuestion(unsent: number): Question {
  return {
    title: 'Leave with unsent work?',
    message: `${counted(unsent, 'change or file', 'changes or files')} on this phone could not be sent, and will be lost for good if you leave now.`,
    confirmLabel: 'Leave anyway',
    cancelLabel: 'Stay',
    destructive: true,
  };
}
