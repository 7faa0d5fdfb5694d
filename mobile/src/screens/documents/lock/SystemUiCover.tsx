import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import type { LockState } from './documentLock';
import { LockScreen } from './LockScreen';
import { useDocumentLock } from './useDocumentLock';

function isCoverRequired({ status, isAppActive, isShareSheetOpen, isSystemViewerOpen }: LockState): boolean {
  if (status === 'noPasscode' || (status === 'authenticated' && isAppActive)) return false;
  return isShareSheetOpen || isSystemViewerOpen;
}

/**
 * On iOS the share sheet and the system viewer are presented above the app's views and stay open in the background.
 * This draws the lock screen above them too. It has no header, because leaving would uncover them.
 */
export function SystemUiCover(): ReactElement | null {
  const isRequired = useStore(useDocumentLock().state, isCoverRequired);
  if (Platform.OS !== 'ios' || !isRequired) return null;
  return (
    <FullWindowOverlay>
      <LockScreen hasHeader={false} />
    </FullWindowOverlay>
  );
}
