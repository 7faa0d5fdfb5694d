import type { SyncStatus } from '../../services/sync/syncer';
import { counted } from '../../utils/text';

export type Backlog = Pick<SyncStatus, 'unsent' | 'refused' | 'unreadable'>;

export interface BacklogLine {
  title: string;
  value: string;
  subtitle?: string;
}

/** What has not reached the other side yet. The first line is always there; the rest only when they apply. */
export function backlogLines({ unsent, refused, unreadable }: Backlog): BacklogLine[] {
  const waiting = unsent - refused;
  const lines: BacklogLine[] = [
    { title: 'Waiting to send', value: waiting > 0 ? counted(waiting, 'change') : 'Nothing' },
  ];
  if (refused > 0) {
    lines.push({
      title: 'Refused by the server',
      value: counted(refused, 'change'),
      subtitle: 'Kept on this phone, and offered again when Twofold next starts.',
    });
  }
  if (unreadable > 0) {
    lines.push({
      title: 'Cannot be shown',
      value: counted(unreadable, 'entry', 'entries'),
      subtitle: 'Kept safe. Updating Twofold may open them.',
    });
  }
  return lines;
}
