import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme';
import { useBackupStatus } from '../hooks/useBackupStatus';

export function BackupStatusLine({ fileId }: { fileId: string }): ReactElement {
  const styles = useStyles();
  const { label, icon, tone, progress, isHere } = useBackupStatus(fileId);

  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Icon name={icon} size={13} tone={tone} />
        <Text variant="caption" tone={tone === 'done' ? 'muted' : tone} style={styles.label}>
          {label}
        </Text>
      </View>
      {progress !== null && <ProgressBar label={isHere ? 'Backing up' : 'Downloading'} value={progress} />}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  status: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
