import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFilesStatus } from '../../hooks/useFile';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { Notice } from '../Notice';
import { syncProblem } from './syncProblem';

/** Stays on every page until its cause has gone. */
export function SyncError(): ReactElement | null {
  const styles = useStyles();
  const isFileStorageFull = useFilesStatus(({ isStorageFull }) => isStorageFull);
  const problem = useSyncStatus((status) => syncProblem(status, isFileStorageFull));
  const { syncNow, isSyncing } = useSyncNow();
  const { open } = useNavigate();
  if (!problem) return null;
  const { destination } = problem;
  const handlePress = destination ? () => open(destination) : syncNow;

  return (
    <View style={styles.error}>
      <Notice
        variant="error"
        message={problem.message}
        action={{ label: isSyncing ? 'Trying…' : problem.actionLabel, onPress: handlePress }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  error: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
