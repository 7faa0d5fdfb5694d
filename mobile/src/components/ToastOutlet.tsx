import { useEffect, useId, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useToasts } from '../context/ToastContext';
import type { Toast } from '../context/toasts';
import { useFadeIn } from '../hooks/useFadeIn';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * Shows the toast at the bottom of its parent, while that is in front. Every frame and sheet has one, which keeps the
 * toast above native modals and clear of footers, tabs and the keyboard without measuring any of them.
 */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const toasts = useToasts();
  const isFocused = useIsScreenFocused();
  useEffect(() => (isFocused ? toasts.addOutlet(id) : undefined), [id, isFocused, toasts]);
  const toast = useStore(toasts.state, (state) => (state.outlets.at(-1) === id ? state.toast : null));

  return toast && <ToastBar message={toast.message} onUndo={toast.onUndo && (() => toasts.undo())} />;
}

function ToastBar({ message, onUndo }: Toast): ReactElement {
  const styles = useStyles();
  const fadeIn = useFadeIn();
  return (
    <Animated.View role="status" style={[styles.toast, !onUndo && styles.passive, fadeIn]}>
      <Text numberOfLines={3} style={[styles.inverse, styles.message]}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={onUndo} style={styles.undo}>
          <Text variant="strong" style={styles.inverse}>
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  inverse: { color: colors.page },
  message: { flex: 1, marginHorizontal: spacing.lg, marginVertical: spacing.md },
  undo: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
