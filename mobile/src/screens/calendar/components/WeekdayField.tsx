import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { useField } from '../../../components/form/useField';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../theme';
import { getWeekdayIndex } from '../../../utils/dates';
import type { EventForm } from '../hooks/useEventForm';
import { WEEKDAY_NAMES } from '../rules/describeRule';
import type { EventFormValues } from '../rules/eventForm';

export function WeekdayField({ control }: Pick<EventForm, 'control'>): ReactElement {
  const styles = useStyles();
  const {
    value = [],
    onChange,
    caption,
  } = useField<EventFormValues, number[]>({ control, name: 'pattern.weekdays', label: 'On these days' });
  const startWeekday = getWeekdayIndex(useWatch({ control, name: 'startDate' }));
  const selected = value.length > 0 ? value : [startWeekday];

  function toggleWeekday(weekday: number): void {
    const next = selected.includes(weekday) ? selected.filter((other) => other !== weekday) : [...selected, weekday];
    // An empty list follows the start date.
    onChange(next.every((other) => other === startWeekday) ? [] : next.sort((left, right) => left - right));
  }

  return (
    <Field {...caption}>
      <View role="group" aria-label={caption.label} style={styles.weekdays}>
        {WEEKDAY_NAMES.map((name, weekday) => {
          const isSelected = selected.includes(weekday);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Text variant="label" tone={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
                {name.slice(0, 3)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes }) => ({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  weekday: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
