import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import { SUBMIT_CANCELLED } from '../../components/form/useSchemaForm';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import { useTimeZone, useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { EventFormFields } from './components/EventFormFields';
import { MissingEvent } from './components/MissingEvent';
import { updateEvent } from './edits/saveEvent';
import { useEventForm, validateRepeatEnd } from './hooks/useEventForm';
import { useScopePrompt } from './hooks/useScopePrompt';
import { getEventDestination } from './routes';
import { describeRepeat } from './rules/describeRule';
import { createEventEdit, isEmptyEdit, listEditScopes } from './rules/eventEdit';
import { getFormValues, type EventFormValues } from './rules/eventForm';
import { loadOccurrence } from './rules/queries';
import { isRepeating, type Occurrence } from './rules/series';

export function EditEventForm({ route: { params } }: ScreenProps<'EditEventForm'>): ReactElement {
  const records = useRecords();
  const today = useToday();
  // Read once, so that typed input survives the partner deleting the event.
  const [occurrence] = useState(() => loadOccurrence(records, params, today));
  return occurrence ? <OccurrenceForm occurrence={occurrence} /> : <MissingEvent />;
}

function OccurrenceForm({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const records = useRecords();
  const formats = useFormats();
  const zone = useTimeZone();
  const { open } = useNavigate();
  const { requestScope, scopeSheet } = useScopePrompt('save');
  const [initialValues] = useState(() => getFormValues(occurrence, zone));
  const form = useEventForm(initialValues, handleSubmit);
  const customRepeat = initialValues.pattern.frequency === 'custom' ? describeRepeat(occurrence, formats) : null;

  async function handleSubmit(values: EventFormValues): Promise<typeof SUBMIT_CANCELLED | undefined> {
    const edit = createEventEdit(initialValues, values);
    if (isEmptyEdit(edit)) return;
    const scopes = listEditScopes(occurrence, edit);
    if (!scopes.includes('this') && !validateRepeatEnd(form, values)) return;

    const scope = isRepeating(occurrence.segment) ? await requestScope(scopes) : 'all';
    if (!scope) return SUBMIT_CANCELLED;
    open(getEventDestination(updateEvent(records, occurrence, edit, scope)));
  }

  return (
    <FormScreen form={form} title="Edit event">
      <EventFormFields control={form.control} customRepeat={customRepeat} />
      {scopeSheet}
    </FormScreen>
  );
}
