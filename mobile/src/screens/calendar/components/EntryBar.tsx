import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { membersFor, type People } from '../../../services/household/people';
import { themedStyles } from '../../../theme';
import type { Bar } from '../rules/monthLayout';
import { ParticipantFill } from './ParticipantFill';

export const DAY_NUMBER_HEIGHT = 28;
export const LANE_HEIGHT = 16;
export const COMPACT_LANE_HEIGHT = 5;

const LANE_GAP = 1.5;
const COLUMN_PERCENT = 100 / 7;

interface EntryBarProps {
  bar: Bar;
  people: People;
  /** Draws a line without a title. */
  isCompact: boolean;
}

export const EntryBar = memo(function EntryBar({ bar, people, isCompact }: EntryBarProps): ReactElement {
  const styles = useStyles();
  const { entry, lane, firstColumn, lastColumn } = bar;
  const laneHeight = isCompact ? COMPACT_LANE_HEIGHT : LANE_HEIGHT;
  const position: ViewStyle = {
    top: DAY_NUMBER_HEIGHT + lane * laneHeight,
    height: laneHeight - LANE_GAP,
    left: `${firstColumn * COLUMN_PERCENT}%`,
    right: `${100 - (lastColumn + 1) * COLUMN_PERCENT}%`,
  };
  // The grid has fixed lanes. The day's list below it carries the same text at the user's font size.
  const title = !isCompact && (
    <Text
      variant="micro"
      tone={entry.icon ? 'text' : 'onSwatch'}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.title}
    >
      {entry.title}
    </Text>
  );

  if (entry.icon) {
    return (
      <View style={[styles.bar, isCompact ? styles.neutralLine : styles.neutral, position]}>
        {!isCompact && <Icon name={entry.icon} size={9} tone="accent" />}
        {title}
      </View>
    );
  }
  return (
    <ParticipantFill
      members={entry.participant ? membersFor(entry.participant, people) : []}
      direction="horizontal"
      style={[styles.bar, position]}
    >
      {title}
    </ParticipantFill>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    marginHorizontal: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 3,
    borderRadius: 4,
  },
  neutral: { backgroundColor: colors.line },
  neutralLine: { backgroundColor: colors.outline },
  title: { flex: 1 },
}));
