import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { TimeField } from '../../../components/form/TimeField';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import { addDays } from '../../../utils/dates';
import { isInstanceMoved, type TaskFormOutput, type TaskFormValues } from '../edits/saving';
import type { Task } from '../kinds';

interface DueFieldsProps {
  control: Control<TaskFormValues, unknown, TaskFormOutput>;
  /** The record as it was when the form opened. */
  task: Task | undefined;
}

const MOVE_OPTIONS = [
  { value: false, label: 'Only this one' },
  { value: true, label: 'Later ones too' },
];

function formatZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function DueFields({ control, task }: DueFieldsProps): ReactElement {
  const today = useToday();
  const deviceZone = useTimeZone();
  const savedZone = task?.zone;
  const [dueDate, dueTime, repeat, repeatInterval] = useWatch({
    control,
    name: ['dueDate', 'dueTime', 'repeat', 'repeatInterval'],
  });
  const dateOptions = [
    { value: null, label: 'No date' },
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
  ];

  return (
    <>
      <ChoiceField control={control} name="dueDate" label="Due" options={dateOptions} />
      <Columns>
        <DateField control={control} name="dueDate" label="Date" />
        <TimeField control={control} name="dueTime" label="Time" optional />
      </Columns>
      {isInstanceMoved(task, { dueDate, repeat, repeatInterval }) && (
        <ChoiceField
          control={control}
          name="movesSeries"
          label="Move the date of"
          variant="segments"
          options={MOVE_OPTIONS}
        />
      )}
      {dueTime && savedZone && savedZone !== deviceZone ? (
        <ChoiceField
          control={control}
          name="zone"
          label="Time zone"
          variant="segments"
          options={[savedZone, deviceZone].map((zone) => ({ value: zone, label: formatZone(zone) }))}
        />
      ) : null}
    </>
  );
}
