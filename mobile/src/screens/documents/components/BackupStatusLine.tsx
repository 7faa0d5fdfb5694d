import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFile } from '../../../hooks/useFile';
import { themedStyles } from '../../../theme';
import { getBackupStatus } from '../rules/backupStatus';

export function BackupStatusLine({ fileId }: { fileId: string }): ReactElement {
  const styles = useStyles();
  const file = useFile(fileId);
  const { label, icon, tone } = getBackupStatus(file);

  return (
    <View style={styles.status}>
      <View style={styles.line}>
        <Icon name={icon} size={13} tone={tone} />
        <Text variant="caption" tone={tone === 'done' ? 'muted' : tone} style={styles.label}>
          {label}
        </Text>
      </View>
      {file.progress !== null && (
        <ProgressBar label={file.isHere ? 'Backing up' : 'Downloading'} value={file.progress} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  status: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
}));
