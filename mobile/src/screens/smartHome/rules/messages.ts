import type { Question } from '../../../context/ConfirmContext';
import type { Command } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';
import type { SmartHomeErrorCode } from '../../../services/smartHome/errors';

interface ErrorText {
  title: string;
  advice: string;
}

export function getErrorText(code: SmartHomeErrorCode): ErrorText {
  switch (code) {
    case 'tokenRejected':
      return { title: 'Token rejected', advice: 'Create a new token in Home Assistant and enter it here.' };
    case 'ipBanned':
      return {
        title: 'This phone is blocked',
        advice: 'Remove its address from ip_bans.yaml and restart Home Assistant.',
      };
    case 'unexpectedResponse':
      return { title: 'Unexpected answer', advice: 'Check that this is Home Assistant’s address and port.' };
    default:
      return {
        title: 'Not reachable',
        advice: 'Check that you’re on your home Wi-Fi and that Twofold may use the local network.',
      };
  }
}

export function formatCommandError({ name }: Entity, code: SmartHomeErrorCode | null): string {
  if (code === 'notApplied') return `${name} didn’t respond`;
  if (code === 'notConfirmed') return `Sent to ${name}, but couldn’t check that it worked`;
  if (code === 'unexpectedResponse' || code === null) return `Home Assistant couldn’t control ${name}`;
  return `${getErrorText(code).title}: couldn’t control ${name}`;
}

export function createConfirmation({ name }: Entity, command: Command): Question {
  const message = 'Make sure that nobody and nothing is in the way.';
  if (command.action === 'open') return { title: `Open ${name}?`, message, confirmLabel: 'Open' };
  if (command.action === 'close') return { title: `Close ${name}?`, message, confirmLabel: 'Close' };
  const title = 'percent' in command ? `Move ${name} to ${command.percent}%?` : `Move ${name}?`;
  return { title, message, confirmLabel: 'Move' };
}
