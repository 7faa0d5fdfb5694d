import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { themedStyles } from '../theme';
import { ToastOutlet } from './ToastOutlet';

interface FrameProps {
  /** Pinned above the keyboard, the tab bar or the home bar, inside the page's gutters. Toasts show above it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The outermost view of every screen: the page's colour, the safe areas, the keyboard and the toast. */
export function Frame({ footer, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const [height, setHeight] = useState(windowHeight);
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;

  // An iOS modal starts below the window's top, which neither the insets nor KeyboardAvoidingView know.
  const gapAbove = isAboveTabs ? 0 : Math.max(windowHeight - height, 0);
  const paddingTop = Math.max(insets.top - gapAbove, 0);
  const paddingBottom = isAboveTabs ? 0 : insets.bottom;

  return (
    <View
      onLayout={isAboveTabs ? undefined : ({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.page}
    >
      <KeyboardPadding offset={gapAbove - paddingBottom}>
        <View
          style={[styles.fill, { paddingTop, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
          <View style={styles.fill}>
            {children}
            <ToastOutlet />
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardPadding>
    </View>
  );
}

/**
 * Edge to edge, Android no longer resizes the window for the keyboard, so it needs the padding too. A covered screen
 * gets none, or the keyboard would lay out every mounted screen again.
 */
function KeyboardPadding({ offset, children }: { offset: number; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isFocused = useIsScreenFocused();
  return (
    <KeyboardAvoidingView enabled={isFocused} behavior="padding" keyboardVerticalOffset={offset} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
