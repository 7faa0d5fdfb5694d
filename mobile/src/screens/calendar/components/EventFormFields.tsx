import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PersonField } from '../../../components/form/PersonField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { NotificationPermissionHint } from '../../../components/NotificationPermissionHint';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { involves } from '../../../services/household/people';
import type { EventForm } from '../hooks/useEventForm';
import { describeReminder } from '../rules/describeTime';
import { listReminderMinutes } from '../rules/reminders';
import { RepeatFields } from './RepeatFields';
import { ScheduleFields } from './ScheduleFields';

interface EventFormFieldsProps extends Pick<EventForm, 'control'> {
  isNew?: boolean;
  customRepeat?: string | null;
}

function ReminderField({ control }: Pick<EventForm, 'control'>): ReactElement {
  const formats = useFormats();
  const { me, partner } = usePeople();
  const [isAllDay, reminderMinutes, participant] = useWatch({
    control,
    name: ['isAllDay', 'reminderMinutes', 'participant'],
  });
  const options = [null, ...listReminderMinutes(isAllDay, reminderMinutes)].map((value) => ({
    value,
    label: describeReminder(value, isAllDay, formats),
  }));
  const hasReminder = reminderMinutes !== null;
  const hint =
    hasReminder && partner && involves(participant, partner.id)
      ? `${partner.displayName} is reminded once their phone has synced.`
      : undefined;

  return (
    <>
      <SelectField control={control} name="reminderMinutes" label="Reminder" options={options} hint={hint} />
      {hasReminder && involves(participant, me.id) && <NotificationPermissionHint />}
    </>
  );
}

export function EventFormFields({ control, isNew, customRepeat }: EventFormFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Dentist, dinner with friends…"
        autoFocus={isNew}
        returnKeyType="done"
      />
      <PersonField control={control} name="participant" label="Who" allowBoth />
      <ScheduleFields control={control} />
      <RepeatFields control={control} customRepeat={customRepeat} />
      <ReminderField control={control} />
      <TextField control={control} name="location" label="Location" returnKeyType="done" />
      <TextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
