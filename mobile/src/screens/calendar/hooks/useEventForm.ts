import { useEffect } from 'react';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { DAY_MINUTES } from '../kinds';
import { eventFormSchema, isRepeatEndBeforeStart, shiftEnd, type EventFormValues } from '../rules/eventForm';

export type EventForm = SchemaForm<EventFormValues, EventFormValues>;

const SCHEDULE_FIELDS = ['isAllDay', 'startDate', 'startTime', 'endDate', 'endTime'];

/** Adjusts the fields that depend on the field `name`, which has changed from its value in `previous`. */
function updateDependentFields(
  form: Pick<EventForm, 'getValues' | 'setValue'>,
  name: string,
  previous: EventFormValues,
): void {
  const { startDate, startTime, isAllDay, reminderMinutes } = form.getValues();
  if (name === 'startDate' || name === 'startTime') {
    const end = shiftEnd(previous, { date: startDate, time: startTime });
    form.setValue('endDate', end.date);
    form.setValue('endTime', end.time);
  }
  if (name === 'isAllDay' && isAllDay && reminderMinutes !== null) {
    form.setValue('reminderMinutes', reminderMinutes - (reminderMinutes % DAY_MINUTES));
  }
}

/** Sets an error on `untilDate` if it is before the start, and returns whether it is valid. */
export function validateRepeatEnd(form: EventForm, values: EventFormValues): boolean {
  if (!isRepeatEndBeforeStart(values)) return true;
  form.setError('untilDate', { message: 'The repeat cannot end before the event starts.' });
  return false;
}

export function useEventForm(defaults: EventFormValues, onSubmit: (values: EventFormValues) => unknown): EventForm {
  const form = useSchemaForm({ schema: eventFormSchema, defaults, onSubmit });
  const { watch, getValues, setValue, trigger } = form;

  useEffect(() => {
    let previous = getValues();
    const subscription = watch((_, { name, type }) => {
      // Only user input has the type `change`, so `setValue` does not re-enter.
      if (type !== 'change' || !name || !SCHEDULE_FIELDS.includes(name)) return;
      updateDependentFields({ getValues, setValue }, name, previous);
      previous = getValues();
      void trigger(['endDate', 'endTime']);
    });
    return () => subscription.unsubscribe();
  }, [watch, getValues, setValue, trigger]);

  return form;
}
