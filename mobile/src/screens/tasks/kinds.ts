import { z } from 'zod';
import { whoSchema } from '../../services/household/people';
import { defineKind, type RecordOf } from '../../services/store/kind';
import { plainDateSchema, plainTimeSchema } from '../../utils/dates';
import { optionalText, requiredText } from '../../utils/validation';
import { timeZoneSchema } from '../../utils/zones';

export const MAX_REPEAT_INTERVAL = 99;
const MAX_NOTE_LENGTH = 2000;

export const taskSchema = z.object({
  title: requiredText('Say what needs doing.'),
  note: optionalText(MAX_NOTE_LENGTH),
  assignee: whoSchema,
  /** The assignee of the next instance, if the members take turns. */
  nextAssignee: z.uuid().nullable().default(null),
  dueDate: plainDateSchema.nullable().default(null),
  /** With `dueDate`, a wall-clock time in `zone`. */
  dueTime: plainTimeSchema.nullable().default(null),
  zone: timeZoneSchema.nullable().default(null),
  hasReminder: z.boolean().default(false),
  repeat: z.enum(['daily', 'weekly', 'monthly', 'yearly']).nullable().default(null),
  repeatInterval: z.int().min(1).max(MAX_REPEAT_INTERVAL).default(1),
  /** The date that occurrences are counted from. Null means `dueDate`. */
  anchorDate: plainDateSchema.nullable().default(null),
  /** The occurrence that this instance stands for, if it alone was moved to another date. */
  originalDueDate: plainDateSchema.nullable().default(null),
  /** The id that the first instance was created with. Null on that record itself. */
  seriesId: z.uuid().nullable().default(null),
  seriesIndex: z.int().min(0).default(0),
  doneAt: z.iso.datetime().nullable().default(null),
  doneBy: z.uuid().nullable().default(null),
});

/** One instance of a task. A repeating task is a series of these records. */
export const taskKind = defineKind({ name: 'task', version: 1, schema: taskSchema });

export const tasksKinds = [taskKind];

export type Task = RecordOf<typeof taskKind>;
export type TaskFields = z.output<typeof taskSchema>;
