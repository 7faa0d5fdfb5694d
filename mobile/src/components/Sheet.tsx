import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetDrag } from '../hooks/useSheetDrag';
import { themedStyles } from '../theme';
import { RowSetting } from './Card';
import { ModalHeader } from './ModalHeader';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';
import { ToastOutlet } from './ToastOutlet';

interface SheetProps {
  /** Leave it out where the sheet is rendered only while it is open. */
  visible?: boolean;
  title: string;
  /** Hides the sheet. It may ask first: a sheet that is still there afterwards slides back. */
  onClose: () => unknown;
  /** False where the children scroll by themselves, as an `ItemList` does. They then get a fixed height, no gutters. */
  scroll?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible = true, ...rest }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ title, onClose, scroll = true, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, placement, dismiss } = useSheetDrag(onClose);

  return (
    <Overlay label={title} onDismiss={dismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.room, { paddingTop: insets.top }]}
      >
        {/* Above the sheet, whose last rows it would otherwise cover. */}
        <ToastOutlet placement="inline" />
        <Animated.View style={[styles.sheet, !scroll && styles.fill, { paddingBottom: insets.bottom }, placement]}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <ModalHeader title={title} onClose={dismiss} />
            </View>
          </GestureDetector>
          <View style={scroll ? styles.shrink : styles.fill}>
            <RowSetting value="alone">
              {scroll ? <Scroller contentContainerStyle={styles.content}>{children}</Scroller> : children}
            </RowSetting>
          </View>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing, isDark }) => ({
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    // In the dark theme, the scrim alone does not show the sheet's edge.
    outlineWidth: isDark ? 1 : 0,
    outlineStyle: 'solid',
    outlineColor: colors.line,
    backgroundColor: colors.page,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
}));
