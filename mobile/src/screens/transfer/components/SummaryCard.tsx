import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { themedStyles } from '../../../theme';
import type { IconName } from '../../../theme/icons';

export function SummaryCard({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <Card variant="gradient">
      <View style={styles.summary}>
        <Icon name={icon} size={28} tone="accent" />
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1 },
}));
