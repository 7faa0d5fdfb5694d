import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { usePorts } from '../../context/PortsContext';
import { useToast } from '../../context/ToastContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { wallClockAt } from '../../utils/zones';
import { EventFormFields } from './components/EventFormFields';
import { createEvent } from './edits/saveEvent';
import { useEventForm, validateRepeatEnd } from './hooks/useEventForm';
import { createDefaultValues, type EventFormValues } from './rules/eventForm';

export function NewEventForm({ route: { params } }: ScreenProps<'NewEventForm'>): ReactElement {
  const records = useRecords();
  const { clock } = usePorts();
  const { open } = useNavigate();
  const showToast = useToast();
  const [defaults] = useState(() => {
    const now = wallClockAt(clock.now(), clock.timeZone());
    return createDefaultValues(params?.date ?? now.date, now, clock.timeZone());
  });
  const form = useEventForm(defaults, handleSubmit);

  function handleSubmit(values: EventFormValues): void {
    if (!validateRepeatEnd(form, values)) return;
    const { occurrenceKey } = createEvent(records, values);
    // Only Calendar passes `params.date`. A quick action returns to Today, like those of the other areas.
    if (params?.date) open({ name: 'Calendar', params: { date: occurrenceKey } });
    else showToast('Event added');
  }

  return (
    <FormScreen form={form} title="New event">
      <EventFormFields control={form.control} isNew />
    </FormScreen>
  );
}
