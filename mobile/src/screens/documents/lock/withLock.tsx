import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScreenCoveredContext, useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { LockScreen } from './LockScreen';
import { useDocumentLock } from './useDocumentLock';

/** Puts a screen behind the lock. Each screen is wrapped separately, so no route bypasses it. */
export function withLock<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  return function LockedScreen(props: Props): ReactElement {
    return (
      <LockGate>
        <Screen {...props} />
      </LockGate>
    );
  };
}

/** Mounts `children` at the first unlock. Locking again only hides them, which preserves a form's input. */
function LockGate({ children }: { children: ReactNode }): ReactElement {
  const lock = useDocumentLock();
  const isUnlocked = useStore(lock.state, (state) => state.status === 'authenticated');
  const isCovered = useStore(lock.state, (state) => state.status !== 'authenticated' || !state.isAppActive);
  const isFocused = useIsScreenFocused();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);
  if (isUnlocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  useFocusEffect(useCallback(() => lock.attachScreen(), [lock]));

  // The keyboard's suggestion bar repeats what was typed.
  useEffect(() => {
    if (isCovered && isFocused) Keyboard.dismiss();
  }, [isCovered, isFocused]);

  return (
    <View style={styles.fill} onTouchStart={() => lock.handleScreenTouch()}>
      {/* Not collapsable, or toggling aria-hidden would reparent the native children and reload a PDF. */}
      <View collapsable={false} aria-hidden={isCovered} style={isUnlocked ? styles.fill : styles.hidden}>
        <ScreenCoveredContext value={isCovered}>{hasBeenUnlocked && children}</ScreenCoveredContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
