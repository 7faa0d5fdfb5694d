import { useEffect, useState } from 'react';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useToast } from '../../../context/ToastContext';
import { usePeople } from '../../../hooks/usePeople';
import { useRecords } from '../../../hooks/useRecords';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import type { Routes } from '../../../navigation/routes';
import { saveTask, taskFormSchema, type TaskFormOutput, type TaskFormValues } from '../edits/saving';
import { taskKind, type Task } from '../kinds';

type TaskForm = SchemaForm<TaskFormValues, TaskFormOutput> & {
  /** The record as it was when the form opened. Undefined for a new task. */
  task: Task | undefined;
};

const BLANK_VALUES = {
  title: '',
  note: null,
  dueDate: null,
  dueTime: null,
  hasReminder: false,
  repeat: null,
  repeatInterval: 1,
};

export function useTaskForm(params: Routes['TaskForm']): TaskForm {
  const records = useRecords();
  const people = usePeople();
  const showToast = useToast();
  const today = useToday();
  const zone = useTimeZone();
  const [task] = useState(() => (params?.taskId ? records.get(taskKind, params.taskId) : undefined));

  const form = useSchemaForm({
    schema: taskFormSchema,
    defaults: {
      ...(task ?? { ...BLANK_VALUES, assignee: params?.assigneeId ?? people.me.id }),
      zone: task?.zone ?? zone,
      takesTurns: people.current.some(({ id }) => id === task?.nextAssignee),
    },
    onSubmit: (values) => {
      saveTask(records, people, task, values);
      if (!task) showToast('Task added');
    },
  });
  const { subscribe, setValue } = form;

  // A time, a repeat and a reminder all need a date: setting one sets the date, and clearing the date clears them.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (values.dueDate) return;
          if (name === 'dueDate') {
            setValue('dueTime', null);
            setValue('repeat', null);
            setValue('hasReminder', false);
          } else if ((name === 'dueTime' || name === 'repeat' || name === 'hasReminder') && values[name]) {
            setValue('dueDate', today);
          }
        },
      }),
    [subscribe, setValue, today],
  );

  return { ...form, task };
}
