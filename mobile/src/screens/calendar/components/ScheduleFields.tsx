import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Columns } from '../../../components/Columns';
import { DateField } from '../../../components/form/DateField';
import { TimeField } from '../../../components/form/TimeField';
import { ToggleField } from '../../../components/form/ToggleField';
import { Notice } from '../../../components/Notice';
import { useTimeZone } from '../../../hooks/useToday';
import type { EventForm } from '../hooks/useEventForm';
import { describeZone } from '../rules/describeTime';

export function ScheduleFields({ control }: Pick<EventForm, 'control'>): ReactElement {
  const [isAllDay, zone] = useWatch({ control, name: ['isAllDay', 'zone'] });
  const viewerZone = useTimeZone();

  return (
    <>
      <ToggleField control={control} name="isAllDay" label="All day" />
      <Columns>
        <DateField control={control} name="startDate" label="Start date" />
        {!isAllDay && <TimeField control={control} name="startTime" label="Start time" />}
      </Columns>
      <Columns>
        <DateField control={control} name="endDate" label="End date" />
        {!isAllDay && <TimeField control={control} name="endTime" label="End time" />}
      </Columns>
      {!isAllDay && zone !== viewerZone && (
        <Notice icon="globe" message={`These times are in ${describeZone(zone)}.`} />
      )}
    </>
  );
}
