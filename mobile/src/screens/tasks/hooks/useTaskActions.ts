import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useRecords } from '../../../hooks/useRecords';
import { wallClockAt } from '../../../utils/zones';
import { completeTask, reopenTask } from '../edits/completion';
import { deleteTask, restoreTasks } from '../edits/deletion';
import { taskKind, type Task } from '../kinds';
import { getLocalDue } from '../rules/due';
import { formatDue, joinLabels } from '../rules/labels';

interface TaskActions {
  completeWithUndo: (task: Task) => void;
  reopenWithUndo: (task: Task) => void;
  deleteWithUndo: (task: Task) => void;
}

export function useTaskActions(): TaskActions {
  const records = useRecords();
  const people = usePeople();
  const formats = useFormats();
  const toast = useToast();
  const { clock, haptics } = usePorts();

  function describeNextInstance(next: Task): string {
    const due = getLocalDue(next, clock.timeZone());
    const today = wallClockAt(clock.now(), clock.timeZone()).date;
    const assignee = next.nextAssignee ? people.byId.get(next.assignee) : undefined;
    return joinLabels([due && formatDue(due, today, formats), assignee && `${assignee.displayName}’s turn`]);
  }

  return {
    completeWithUndo({ id, title }) {
      const next = completeTask({ records, people, now: clock.now(), zone: clock.timeZone() }, id);
      haptics.tick();
      toast(next ? `Next: ${describeNextInstance(next)}` : `Done: ${title}`, {
        onUndo: () => reopenTask(records, id),
      });
    },
    reopenWithUndo({ id, title, doneAt, doneBy }) {
      reopenTask(records, id);
      haptics.tick();
      toast(`Reopened ${title}`, { onUndo: () => records.update(taskKind, id, { doneAt, doneBy }) });
    },
    deleteWithUndo({ id, title }) {
      const deleted = deleteTask(records, id);
      if (deleted.length > 0) toast(`Deleted ${title}`, { onUndo: () => restoreTasks(records, deleted) });
    },
  };
}
