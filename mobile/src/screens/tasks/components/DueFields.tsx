import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { TimeField } from '../../../components/form/TimeField';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import { addDays } from '../../../utils/dates';
import type { TaskFormOutput, TaskFormValues } from '../edits/saving';

interface DueFieldsProps {
  control: Control<TaskFormValues, unknown, TaskFormOutput>;
  /** The zone stored with the task, if any. */
  savedZone: string | null | undefined;
}

function formatZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function DueFields({ control, savedZone }: DueFieldsProps): ReactElement {
  const today = useToday();
  const deviceZone = useTimeZone();
  const dueTime = useWatch({ control, name: 'dueTime' });
  const dateOptions = [
    { value: null, label: 'Any time' },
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
