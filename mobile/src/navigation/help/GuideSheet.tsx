import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { themedStyles } from '../../theme';
import type { Area } from '../area';

export function GuideSheet({ currentArea, onClose }: { currentArea: Area; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { introduction, tiles, tips } = currentArea.guide;

  return (
    <Sheet title={`Help with ${currentArea.title}`} onClose={onClose}>
      <Text tone="muted">{introduction}</Text>
      <View style={[styles.tiles, !isLargeText && styles.row]}>
        {tiles.map(({ icon, label }) => (
          <View key={label} style={[styles.tile, !isLargeText && styles.fill]}>
            <Icon name={icon} size={22} tone="accent" />
            <Text variant="label" centered>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <SectionHeading title="Good to know" />
      {/* Focusable, so that a hardware keyboard can scroll the sheet. */}
      <View role="list" tabIndex={0} style={styles.tips}>
        {tips.map((tip, index) => (
          <View key={tip} role="listitem" accessible style={styles.tip}>
            <Badge label={String(index + 1)} />
            <Text style={styles.fill}>{tip}</Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  tiles: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  tips: { gap: spacing.md },
  tip: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  fill: { flex: 1 },
}));
