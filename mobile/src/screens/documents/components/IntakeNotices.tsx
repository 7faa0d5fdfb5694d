import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { PhotoPermissionNotice } from '../../../components/PhotoPermissionNotice';
import type { FileIntake } from '../hooks/useFileIntake';

const MAX_LISTED_ERROR_COUNT = 3;

export function IntakeNotices({ intake }: { intake: FileIntake }): ReactElement | null {
  const { deniedSource, errorMessages, clearErrors } = intake;
  if (deniedSource) return <PhotoPermissionNotice source={deniedSource} />;
  if (errorMessages.length === 0) return null;

  const lines = errorMessages.slice(0, MAX_LISTED_ERROR_COUNT);
  const unlistedCount = errorMessages.length - lines.length;
  if (unlistedCount > 0) lines.push(`${unlistedCount} more could not be added.`);
  return <Notice variant="error" message={lines.join('\n')} action={{ label: 'Dismiss', onPress: clearErrors }} />;
}
