import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { usePeople } from '../../../hooks/usePeople';
import { themedStyles, useTheme } from '../../../theme';
import { listParticipants, type CalendarEntry } from '../rules/entries';
import type { Bar } from '../rules/monthLayout';
import { getSolidColor, ParticipantFill } from './ParticipantFill';

export const DAY_NUMBER_HEIGHT = 28;
export const LANE_HEIGHT = 16;
export const COMPACT_LANE_HEIGHT = 5;

const LANE_GAP = 1.5;
const COLUMN_PERCENT = 100 / 7;
const THIN_SPACE = '\u2009';

interface EntryBarsProps {
  bars: readonly Bar[];
  /** Draws lines without titles. */
  isCompact: boolean;
}

function getBarPosition({ lane, firstColumn, lastColumn }: Bar, laneHeight: number): ViewStyle {
  return {
    top: DAY_NUMBER_HEIGHT + lane * laneHeight,
    height: laneHeight - LANE_GAP,
    left: `${firstColumn * COLUMN_PERCENT}%`,
    right: `${100 - (lastColumn + 1) * COLUMN_PERCENT}%`,
  };
}

/** The icon is nested in the text, so that both are one native view. */
function renderTitle({ icon, title }: CalendarEntry, style: StyleProp<TextStyle>, key?: number): ReactElement {
  const tone = icon ? 'text' : 'onSwatch';
  return (
    <Text key={key} variant="micro" tone={tone} numberOfLines={1} allowFontScaling={false} style={style}>
      {icon ? (
        <>
          <Icon name={icon} size={9} tone="accent" />
          {THIN_SPACE + title}
        </>
      ) : (
        title
      )}
    </Text>
  );
}

/** The bars of one week, over its days. The day's list carries the same text at the user's font size. */
export const EntryBars = memo(function EntryBars({ bars, isCompact }: EntryBarsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const people = usePeople();
  const neutralColor = isCompact ? colors.outline : colors.line;

  // Each structure has its own array, keyed by index, so that another week updates views instead of replacing them.
  const solidBars: ReactElement[] = [];
  const gradientBars: ReactElement[] = [];
  for (const bar of bars) {
    const { entry } = bar;
    const members = listParticipants(entry, people);
    const position = getBarPosition(bar, isCompact ? COMPACT_LANE_HEIGHT : LANE_HEIGHT);
    if (!entry.icon && members.length > 1) {
      gradientBars.push(
        <ParticipantFill
          key={gradientBars.length}
          members={members}
          direction="horizontal"
          style={[styles.bar, position]}
        >
          {!isCompact && renderTitle(entry, styles.title)}
        </ParticipantFill>,
      );
    } else {
      const key = solidBars.length;
      const style = { ...position, backgroundColor: entry.icon ? neutralColor : getSolidColor(members) };
      solidBars.push(
        isCompact ? (
          <View key={key} style={[styles.bar, style]} />
        ) : (
          renderTitle(entry, [styles.bar, styles.title, style], key)
        ),
      );
    }
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
      {solidBars}
      {gradientBars}
    </View>
  );
});

const useStyles = themedStyles(({ typography }) => ({
  bars: { pointerEvents: 'none' },
  bar: { position: 'absolute', marginHorizontal: 1, paddingLeft: 3, borderRadius: 4 },
  title: { paddingTop: (LANE_HEIGHT - LANE_GAP - typography.micro.lineHeight) / 2, overflow: 'hidden' },
}));
