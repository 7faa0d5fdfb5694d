import { LIMITS } from '@twofold/protocol';
import type { InviteProblem } from '../../services/session/invitation';
import type { Message } from './components/MessagePage';

export const INVITE_PROBLEMS: Record<InviteProblem, Message> = {
  expired: {
    icon: 'clock',
    title: 'This invite has expired',
    message: `An invite lasts ${LIMITS.inviteDays} days, unless it is withdrawn or replaced sooner. Ask your partner for a new one.`,
  },
  used: {
    icon: 'user-check',
    title: 'This invite has been used',
    message: 'Each invite works once. If you have not joined on this phone, ask your partner for a new one.',
  },
  full: {
    icon: 'users',
    title: 'This household is full',
    message: 'A household is for two people, and this one already has both.',
  },
  damaged: {
    icon: 'scissors',
    title: 'This link is damaged',
    message: 'Part of it was lost or changed on the way. Copy the whole link, or scan the QR code instead.',
  },
  own: {
    icon: 'send',
    title: 'This is your own invite',
    message: 'Send it to your partner to open on their phone. Nothing has changed here.',
  },
};
