import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useFadeIn } from '../hooks/useFadeIn';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { themedStyles } from '../theme';

interface OverlayProps {
  /** What a screen reader calls the dialog. */
  label: string;
  /** A tap outside, Android's Back or VoiceOver's escape. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Dims the whole window and shows its children above it while it is mounted and its screen is in front.
 *
 * On iOS a `Modal` is presented by its nearest view controller, and UIKit refuses while that one is presenting a form
 * or still dismissing another modal. A view added straight to the window has neither limit. It also stays above
 * system view controllers, so unmount the overlay when opening a picker, the camera or the share sheet.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement | null {
  const styles = useStyles();
  const fadeIn = useFadeIn();
  const isFocused = useIsScreenFocused();

  // The keyboard goes first, so that a field among the children can take the focus and keep it.
  const [isReady, setIsReady] = useState(false);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    setIsReady(true);
  }, []);
  if (!isReady || !isFocused) return null;

  const layer = (
    <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onDismiss} style={styles.fill}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fadeIn]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      {children}
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{layer}</FullWindowOverlay>;
  return (
    <Modal aria-label={label} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {layer}
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
}));
