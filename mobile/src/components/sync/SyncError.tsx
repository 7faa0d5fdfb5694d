import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { themedStyles } from '../../theme';
import { Notice } from '../Notice';
import { syncProblem } from './syncProblem';

/** Stays on every page until its cause has gone. */
export function SyncError(): ReactElement | null {
  const styles = useStyles();
  const problem = useSyncStatus(syncProblem);
  const { syncNow, isSyncing } = useSyncNow();
  if (!problem) return null;

  return (
    <View style={styles.error}>
      <Notice
        variant="error"
        message={problem.message}
        action={{ label: isSyncing ? 'Trying…' : problem.actionLabel, onPress: syncNow }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  error: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
