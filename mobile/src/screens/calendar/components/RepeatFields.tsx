import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { Field } from '../../../components/form/Field';
import { StepperField } from '../../../components/form/StepperField';
import { useField } from '../../../components/form/useField';
import { counted } from '../../../utils/text';
import type { EventForm } from '../hooks/useEventForm';
import { describeRuleDays, FREQUENCY_UNITS } from '../rules/describeRule';
import type { EventFormValues } from '../rules/eventForm';
import { createMonthlyRule, listMonthlyModes, MAX_INTERVAL, type MonthlyMode } from '../rules/repeatPattern';
import { WeekdayField } from './WeekdayField';

const MAX_REPEAT_COUNT = 999;

const FREQUENCY_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
];

const END_OPTIONS = [
  { value: 'never', label: 'No end' },
  { value: 'date', label: 'On a date' },
  { value: 'count', label: 'After…' },
];

interface RepeatFieldsProps extends Pick<EventForm, 'control'> {
  /** The description of a stored rule that the form cannot express. */
  customRepeat?: string | null;
}

function MonthlyModeField({ control }: Pick<EventForm, 'control'>): ReactElement {
  const {
    value = 'day',
    onChange,
    caption,
  } = useField<EventFormValues, MonthlyMode>({ control, name: 'pattern.monthlyMode', label: 'Day of the month' });
  const startDate = useWatch({ control, name: 'startDate' });
  const modes = listMonthlyModes(startDate);
  const selectedMode = modes.includes(value) ? value : 'day';

  return (
    <Field {...caption}>
      <ChoiceGroup label={caption.label}>
        {modes.map((mode) => (
          <Chip
            key={mode}
            label={`On ${describeRuleDays(createMonthlyRule(mode, startDate), startDate)}`}
            selected={mode === selectedMode}
            onPress={() => onChange(mode)}
          />
        ))}
      </ChoiceGroup>
    </Field>
  );
}

export function RepeatFields({ control, customRepeat }: RepeatFieldsProps): ReactElement {
  const [frequency, endMode] = useWatch({ control, name: ['pattern.frequency', 'endMode'] });
  const options = customRepeat ? [...FREQUENCY_OPTIONS, { value: 'custom', label: 'Custom' }] : FREQUENCY_OPTIONS;

  return (
    <>
      <ChoiceField
        control={control}
        name="pattern.frequency"
        label="Repeat"
        options={options}
        hint={frequency === 'custom' && customRepeat ? customRepeat : undefined}
      />
      {frequency !== 'none' && frequency !== 'custom' && (
        <StepperField
          control={control}
          name="pattern.interval"
          label="Every"
          min={1}
          max={MAX_INTERVAL}
          format={(interval) => counted(interval, FREQUENCY_UNITS[frequency])}
        />
      )}
      {frequency === 'weekly' && <WeekdayField control={control} />}
      {frequency === 'monthly' && <MonthlyModeField control={control} />}
      {frequency !== 'none' && (
        <>
          <ChoiceField control={control} name="endMode" label="Repeat ends" variant="segments" options={END_OPTIONS} />
          {endMode === 'date' && <DateField control={control} name="untilDate" label="Last day" />}
          {endMode === 'count' && (
            <StepperField control={control} name="count" label="Times" min={1} max={MAX_REPEAT_COUNT} />
          )}
        </>
      )}
    </>
  );
}
