import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import type { SetupProgress } from '../hooks/useSetupProgress';

interface SetupChecklistProps extends SetupProgress {
  onDismiss: () => void;
}

const VISIBLE_STEP_COUNT = 3;

export function SetupChecklist({ openSteps, doneCount, onDismiss }: SetupChecklistProps): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const { open } = useNavigate();
  const stepCount = doneCount + openSteps.length;

  return (
    <Card icon="home" title="Make yourselves at home" link={{ label: 'Hide', onPress: onDismiss }} divided>
      <View style={styles.progress}>
        <ProgressBar label="Setup" value={doneCount / stepCount} tone="done" />
        <Text variant="caption" tone="muted">{`${doneCount} of ${stepCount} steps done`}</Text>
      </View>
      {openSteps.slice(0, VISIBLE_STEP_COUNT).map(({ label, hint, icon, destination }) => (
        <Row
          key={label}
          icon={icon}
          title={label}
          subtitle={hint}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => open(destination(records))}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ progress: { gap: spacing.xs, paddingBottom: spacing.sm } }));
