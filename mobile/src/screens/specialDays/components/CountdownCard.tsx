import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { counted } from '../../../utils/text';
import { isPast, type Countdown } from '../rules/countdowns';
import { formatCountdown, formatYearCount, SPECIAL_DAY_ICONS } from '../rules/labels';

interface CountdownCardProps {
  countdown: Countdown;
  maxTitleLines?: number;
}

export function CountdownCard({ countdown, maxTitleLines }: CountdownCardProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { specialDay, date, daysRemaining, isPinned } = countdown;
  const details = [formats.date(date), formatYearCount(specialDay, date), isPinned && 'Pinned'];

  return (
    <Card variant="gradient">
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={maxTitleLines}>
            {specialDay.title}
          </Text>
          <Text variant="display" tone="accent">
            {isPast(countdown) ? `${counted(-daysRemaining, 'day')} ago` : formatCountdown(daysRemaining)}
          </Text>
          <Text variant="caption" tone="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.icon}>
          <Icon name={SPECIAL_DAY_ICONS[specialDay.type]} size={26} tone="onAccent" />
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  text: { flex: 1 },
  icon: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
