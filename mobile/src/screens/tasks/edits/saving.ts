import { z } from 'zod';
import { saveDraft } from '../../../components/form/saveDraft';
import { BOTH, type People } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import { taskKind, taskSchema, type Task } from '../kinds';
import { restoreTask } from './deletion';

export const taskFormSchema = taskSchema
  .omit({ nextAssignee: true, anchorDate: true, seriesId: true, seriesIndex: true, doneAt: true, doneBy: true })
  .extend({ takesTurns: z.boolean().default(false) });

export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskFormOutput = z.output<typeof taskFormSchema>;

/** Creates a task, or saves the `values` that differ from `opened`, the record as the form first showed it. */
export function saveTask(
  records: Records,
  people: People,
  opened: Task | undefined,
  { takesTurns, ...values }: TaskFormOutput,
): string {
  const isScheduleUnchanged =
    opened?.dueDate === values.dueDate &&
    opened.repeat === values.repeat &&
    opened.repeatInterval === values.repeatInterval;
  const isAlternating = takesTurns && values.repeat !== null && values.assignee !== BOTH;
  const otherMemberId = people.current.find(({ id }) => id !== values.assignee)?.id ?? null;
  const draft = {
    ...values,
    zone: values.dueTime ? values.zone : null,
    anchorDate: isScheduleUnchanged ? opened.anchorDate : null,
    nextAssignee: isAlternating ? otherMemberId : null,
  };

  return records.batch(() => {
    const isDeleted = opened && records.isDeleted(taskKind, opened.id);
    return saveDraft(
      records,
      taskKind,
      isDeleted ? records.get(taskKind, restoreTask(records, opened)) : opened,
      draft,
    );
  });
}
