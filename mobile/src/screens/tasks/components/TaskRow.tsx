import { memo, type ReactElement } from 'react';
import { Avatars } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { membersFor } from '../../../services/household/people';
import type { PlainDate } from '../../../utils/dates';
import { useTaskActions } from '../hooks/useTaskActions';
import { taskKind, type Task } from '../kinds';
import { describeTask, joinLabels } from '../rules/labels';
import { TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  /** Stays visible after a deletion, until the list removes the row. */
  listedTask: Task;
  today: PlainDate;
  zone: string;
  isOverdue: boolean;
  highlighted: boolean;
  onToggle: () => void;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps): ReactElement {
  const records = useRecords();
  const { deleteWithUndo } = useTaskActions();

  function handleDelete(): void {
    const task = records.get(taskKind, props.listedTask.id);
    if (task) deleteWithUndo(task);
  }

  return (
    <SwipeToDelete onDelete={handleDelete}>
      <TaskRowContent {...props} />
    </SwipeToDelete>
  );
});

/** Subscribes to its own record, so that it shows a tick while the list's order is frozen. */
function TaskRowContent({ listedTask, today, zone, isOverdue, highlighted, onToggle }: TaskRowProps): ReactElement {
  const taskId = listedTask.id;
  const task = useRecord(taskKind, taskId) ?? listedTask;
  const people = usePeople();
  const formats = useFormats();
  const { open } = useNavigate();

  const isDone = task.doneAt !== null;
  const hasReminder = task.hasReminder && !isDone;
  const description = describeTask(task, { people, formats, today, zone });

  return (
    <Row
      title={task.title}
      subtitle={description}
      subtitleTone={!isDone && isOverdue ? 'danger' : 'muted'}
      struck={isDone}
      highlighted={highlighted}
      aria-label={joinLabels([
        `Edit ${task.title}`,
        description,
        hasReminder && 'Reminder on',
        task.note && 'Has a note',
      ])}
      leading={<TaskCheckbox task={task} onToggle={onToggle} />}
      trailing={
        <>
          {task.note ? <Icon name="align-left" size={14} tone="muted" /> : null}
          {hasReminder && <Icon name="bell" size={14} tone="muted" />}
          <Avatars members={membersFor(task.doneBy ?? task.assignee, people)} />
        </>
      }
      onPress={() => open({ name: 'TaskForm', params: { taskId } })}
    />
  );
}
