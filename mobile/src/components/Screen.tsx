import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { Frame } from './Frame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Scroller } from './Scroller';
import { OfflineBanner } from './sync/OfflineBanner';
import { SyncError } from './sync/SyncError';

interface ScreenProps extends ScreenHeaderProps {
  /** False where the children scroll by themselves, as an `ItemList` does. They then get no gutters. */
  scroll?: boolean;
  /** Pinned above the keyboard or the tab bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every page in an area's stack. */
export function Screen({ scroll = true, footer, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Frame footer={footer}>
      <ScreenHeader {...header} />
      <OfflineBanner />
      <SyncError />
      {scroll ? (
        <Scroller contentContainerStyle={styles.content}>{children}</Scroller>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  fill: { flex: 1 },
}));
