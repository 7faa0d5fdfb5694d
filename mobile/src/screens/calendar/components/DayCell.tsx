import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { getDayOfMonth, type PlainDate } from '../../../utils/dates';
import { counted } from '../../../utils/text';
import type { DayLayout } from '../rules/monthLayout';

export interface DayCellProps extends DayLayout {
  isToday: boolean;
  isSelected: boolean;
  isInMonth: boolean;
  /** Whether a hardware keyboard can reach the cell. */
  isFocusable: boolean;
  onSelect: (date: PlainDate) => void;
  onAdd: (date: PlainDate) => void;
}

export const DayCell = memo(function DayCell({
  date,
  entryCount,
  overflowCount,
  isToday,
  isSelected,
  isInMonth,
  isFocusable,
  onSelect,
  onAdd,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const tone = isInMonth ? 'text' : 'muted';
  const label = [formats.longDay(date), isToday && 'today', entryCount > 0 && counted(entryCount, 'entry', 'entries')];
  const hasMarker = isSelected || isToday;
  const dayNumber = (
    <Text
      variant={isInMonth ? 'label' : 'caption'}
      tone={isToday ? 'onAccent' : tone}
      maxFontSizeMultiplier={1.2}
      style={!hasMarker && styles.plainNumber}
    >
      {getDayOfMonth(date)}
    </Text>
  );

  return (
    <Touchable
      role="radio"
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onSelect(date)}
      onLongPress={() => onAdd(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      {hasMarker ? (
        <View style={[styles.marker, isSelected && styles.selectedMarker, isToday && styles.todayMarker]}>
          {dayNumber}
        </View>
      ) : (
        dayNumber
      )}
      {overflowCount > 0 && (
        <Text variant="micro" tone="muted" allowFontScaling={false}>
          {`+${overflowCount}`}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors, radii }) => ({
  day: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingVertical: 2 },
  selectedDay: { backgroundColor: colors.tint },
  plainNumber: { paddingVertical: 3 },
  marker: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selectedMarker: { borderWidth: 1.5, borderColor: colors.accent },
  todayMarker: { backgroundColor: colors.accent },
}));
