import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { themedStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

const MESSAGE = 'Offline – changes will sync';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOffline = useSyncStatus(({ outcome }) => outcome === 'offline');
  if (!isOffline) return null;

  return (
    <View accessible role="status" aria-label={MESSAGE} aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off" size={15} />
      <Text variant="label" style={styles.message}>
        {MESSAGE}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.tint,
  },
  message: { flexShrink: 1 },
}));
