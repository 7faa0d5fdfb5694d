import { memo, useCallback, useDeferredValue, useId, type ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useToasts } from '../context/ToastContext';
import type { Toast } from '../context/toasts';
import { useFadeIn } from '../hooks/useFadeIn';
import { useScreenFocusEffect } from '../hooks/useIsScreenFocused';
import { themedStyles } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastOutletProps {
  /** `floating` overlays the bottom of the parent; `inline` takes space in its layout. */
  placement?: 'floating' | 'inline';
}

/**
 * Renders the toast while the parent is the topmost view. Every frame and sheet has one, which keeps the
 * toast above native modals and clear of footers, tabs and the keyboard without measuring any of them.
 */
export function ToastOutlet({ placement = 'floating' }: ToastOutletProps): ReactElement | null {
  const id = useId();
  const toasts = useToasts();
  useScreenFocusEffect(useCallback(() => toasts.addOutlet(id), [id, toasts]));
  const toast = useDeferredValue(useStore(toasts.state, (state) => (state.outlets.at(-1) === id ? state.toast : null)));

  return toast && <ToastBar placement={placement} toast={toast} />;
}

interface ToastBarProps extends Required<ToastOutletProps> {
  toast: Toast;
}

/** Memoised, so that the tap that replaces a toast does not render the previous one again. */
const ToastBar = memo(function ToastBar({ toast: { message, onUndo }, placement }: ToastBarProps): ReactElement {
  const toasts = useToasts();
  const styles = useStyles();
  const fadeIn = useFadeIn();
  return (
    <Animated.View role="status" style={[styles.toast, styles[placement], !onUndo && styles.passive, fadeIn]}>
      <Text numberOfLines={3} style={[styles.inverse, styles.message]}>
        {message}
      </Text>
      {onUndo && (
        <Touchable onPress={() => toasts.undo()} style={styles.undo}>
          <Text variant="strong" style={styles.inverse}>
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
});

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  floating: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, bottom: spacing.sm },
  inline: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  toast: {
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
