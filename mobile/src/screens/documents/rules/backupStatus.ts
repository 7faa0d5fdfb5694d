import { FILE_PROBLEMS } from '../../../services/files/problems';
import type { FileState } from '../../../services/files/status';
import type { IconName, Tone } from '../../../theme';

export interface BackupStatus {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Describes whether the server and this device have the file. */
export function getBackupStatus({ isHere, isBackedUp, progress, problem }: FileState): BackupStatus {
  if (isHere === null) return { label: 'Checking…', icon: 'loader', tone: 'muted' };
  if (isBackedUp) return { label: 'Backed up · on this phone', icon: 'check-circle', tone: 'done' };

  const summary = isHere ? 'Not backed up yet' : 'Not on this phone yet';
  const icon = isHere ? 'upload-cloud' : 'download-cloud';
  if (progress !== null) return { label: `${summary} · ${Math.floor(progress * 100)}%`, icon, tone: 'accent' };

  switch (problem) {
    case 'tooLarge':
    case 'storageFull':
      return { label: FILE_PROBLEMS[problem], icon: 'alert-circle', tone: 'danger' };
    case 'damaged':
    case 'phoneStorage':
      return { label: `${summary}. ${FILE_PROBLEMS[problem]}`, icon: 'alert-circle', tone: 'danger' };
    case 'notUploadedYet':
      return { label: 'Not backed up yet · not on this phone', icon, tone: 'accent' };
    default:
      return { label: isHere ? `${summary} · on this phone` : summary, icon, tone: 'accent' };
  }
}
