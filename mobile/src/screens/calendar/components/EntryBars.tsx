import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { usePeople } from '../../../hooks/usePeople';
import { themedStyles } from '../../../theme';
import { listParticipants } from '../rules/entries';
import type { Bar } from '../rules/monthLayout';
import { getSolidColor, ParticipantFill } from './ParticipantFill';

export const DAY_NUMBER_HEIGHT = 28;
export const LANE_HEIGHT = 16;
export const COMPACT_LANE_HEIGHT = 5;

const LANE_GAP = 1.5;
const COLUMN_PERCENT = 100 / 7;

interface EntryBarsProps {
  bars: readonly Bar[];
  /** Draws lines without titles. */
  isCompact: boolean;
}

function getBarPosition({ lane, firstColumn, lastColumn }: Bar, laneHeight: number): TextStyle {
  return {
    top: DAY_NUMBER_HEIGHT + lane * laneHeight,
    height: laneHeight - LANE_GAP,
    left: `${firstColumn * COLUMN_PERCENT}%`,
    right: `${100 - (lastColumn + 1) * COLUMN_PERCENT}%`,
  };
}

/** The bars of one week, over its days. The day's list carries the same text at the user's font size. */
export const EntryBars = memo(function EntryBars({ bars, isCompact }: EntryBarsProps): ReactElement {
  const styles = useStyles();
  const people = usePeople();

  function renderTitle({ entry }: Bar, style: StyleProp<TextStyle>, key?: number): ReactElement {
    const tone = entry.icon ? 'text' : 'onSwatch';
    return (
      <Text key={key} variant="micro" tone={tone} numberOfLines={1} allowFontScaling={false} style={style}>
        {entry.title}
      </Text>
    );
  }

  // Each structure has its own array, keyed by index, so that another week updates views instead of replacing them.
  const iconBars: ReactElement[] = [];
  const textBars: ReactElement[] = [];
  const filledBars: ReactElement[] = [];
  for (const bar of bars) {
    const { icon } = bar.entry;
    const members = listParticipants(bar.entry, people);
    const position = getBarPosition(bar, isCompact ? COMPACT_LANE_HEIGHT : LANE_HEIGHT);
    if (icon) {
      iconBars.push(
        <View key={iconBars.length} style={[styles.bar, isCompact ? styles.neutralLine : styles.neutral, position]}>
          {!isCompact && <Icon name={icon} size={9} tone="accent" />}
          {!isCompact && renderTitle(bar, styles.iconTitle)}
        </View>,
      );
    } else if (isCompact || members.length > 1) {
      filledBars.push(
        <ParticipantFill
          key={filledBars.length}
          members={members}
          direction="horizontal"
          style={[styles.bar, position]}
        >
          {!isCompact && renderTitle(bar, styles.title)}
        </ParticipantFill>,
      );
    } else {
      const style = [styles.bar, styles.title, { ...position, backgroundColor: getSolidColor(members) }];
      textBars.push(renderTitle(bar, style, textBars.length));
    }
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
      {iconBars}
      {textBars}
      {filledBars}
    </View>
  );
});

const useStyles = themedStyles(({ colors, typography }) => ({
  bars: { pointerEvents: 'none' },
  bar: { position: 'absolute', marginHorizontal: 1, paddingLeft: 3, borderRadius: 4 },
  neutral: { flexDirection: 'row', alignItems: 'center', gap: 2, backgroundColor: colors.line },
  neutralLine: { backgroundColor: colors.outline },
  iconTitle: { flex: 1 },
  title: { paddingTop: (LANE_HEIGHT - LANE_GAP - typography.micro.lineHeight) / 2, overflow: 'hidden' },
}));
