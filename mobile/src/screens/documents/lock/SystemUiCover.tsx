import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { LockScreen } from './LockScreen';

/**
 * On iOS the share sheet and the system viewer are presented above the app's views and stay open in the background.
 * This draws the lock screen above them too. It has no header, because leaving would uncover them.
 */
export function SystemUiCover(): ReactElement | null {
  if (Platform.OS !== 'ios') return null;
  return (
    <FullWindowOverlay>
      <LockScreen hasHeader={false} />
    </FullWindowOverlay>
  );
}
