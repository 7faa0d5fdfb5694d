import type { FilesStatus } from '../../services/files/status';
import type { SyncStatus } from '../../services/sync/syncer';
import { counted } from '../../utils/text';

export interface BacklogLine {
  title: string;
  value: string;
  subtitle?: string;
}

/** What has not reached the other side yet. The first line is always there; the rest only when they apply. */
export function backlogLines(
  { unsent, refused, unreadable }: Pick<SyncStatus, 'unsent' | 'refused' | 'unreadable'>,
  { toUpload, toDownload, tooLarge }: FilesStatus,
): BacklogLine[] {
  const lines = [
    { title: 'Waiting to send', value: tally(unsent - refused, toUpload - tooLarge) || 'Nothing' },
    { title: 'Waiting to download', value: tally(0, toDownload) },
    { title: 'Refused by the server', value: tally(refused, tooLarge), subtitle: 'Kept on this phone only.' },
    {
      title: 'Could not be read',
      value: tally(unreadable, 0),
      subtitle: 'Kept, and tried again when you update Twofold.',
    },
  ];
  return lines.filter(({ value }) => value !== '');
}

function tally(changes: number, files: number): string {
  return [changes > 0 && counted(changes, 'change'), files > 0 && counted(files, 'file')].filter(Boolean).join(', ');
}
