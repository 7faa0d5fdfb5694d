import { z } from 'zod';
import { saveDraft } from '../../../components/form/saveDraft';
import { BOTH, type People } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import { taskKind, taskSchema, type Task } from '../kinds';
import { restoreTask } from './deletion';

export const taskFormSchema = taskSchema
  .omit({
    nextAssignee: true,
    anchorDate: true,
    originalDueDate: true,
    seriesId: true,
    seriesIndex: true,
    doneAt: true,
    doneBy: true,
  })
  .extend({ takesTurns: z.boolean().default(false), movesSeries: z.boolean().default(true) });

export type TaskFormValues = z.input<typeof taskFormSchema>;
export type TaskFormOutput = z.output<typeof taskFormSchema>;

type ScheduleValues = Pick<TaskFormValues, 'dueDate' | 'repeat' | 'repeatInterval'>;

function hasSameRepeat(opened: Task, { repeat, repeatInterval }: ScheduleValues): boolean {
  return opened.repeat !== null && opened.repeat === repeat && opened.repeatInterval === repeatInterval;
}

/** Whether `values` change the date of a repeating task and not its rule. Only then does `movesSeries` apply. */
export function isInstanceMoved(opened: Task | undefined, values: ScheduleValues): boolean {
  return opened !== undefined && hasSameRepeat(opened, values) && opened.dueDate !== values.dueDate;
}

function getAnchorFields(
  opened: Task | undefined,
  values: TaskFormOutput,
): Pick<Task, 'anchorDate' | 'originalDueDate'> {
  const anchoredOnDueDate = { anchorDate: null, originalDueDate: null };
  if (!opened || !hasSameRepeat(opened, values)) return anchoredOnDueDate;
  const { anchorDate, originalDueDate, dueDate } = opened;
  if (dueDate === values.dueDate) return { anchorDate, originalDueDate };
  if (values.movesSeries) return anchoredOnDueDate;
  return { anchorDate: anchorDate ?? dueDate, originalDueDate: originalDueDate ?? dueDate };
}

/** Creates a task, or saves the `values` that differ from `opened`, the record as the form first showed it. */
export function saveTask(records: Records, people: People, opened: Task | undefined, output: TaskFormOutput): string {
  const { takesTurns, movesSeries, ...values } = output;
  const isAlternating = takesTurns && values.repeat !== null && values.assignee !== BOTH;
  const otherMemberId = people.current.find(({ id }) => id !== values.assignee)?.id ?? null;
  const draft = {
    ...values,
    zone: values.dueTime ? values.zone : null,
    ...getAnchorFields(opened, output),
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
