import { memo, type ReactElement } from 'react';
import { Avatars } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useRecord } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { membersFor } from '../../../services/household/people';
import { useTaskActions } from '../hooks/useTaskActions';
import type { ZonedWallClock } from '../hooks/useWallClock';
import { taskKind } from '../kinds';
import { getLocalDue, isOverdue } from '../rules/due';
import { describeTask, joinLabels } from '../rules/labels';
import { TaskCheckbox } from './TaskCheckbox';

interface TaskRowProps {
  taskId: string;
  now: ZonedWallClock;
  highlighted: boolean;
  onToggle: () => void;
}

/** Subscribes to its own record, so that it shows a tick while the list's order is frozen. */
export const TaskRow = memo(function TaskRow({
  taskId,
  now,
  highlighted,
  onToggle,
}: TaskRowProps): ReactElement | null {
  const task = useRecord(taskKind, taskId);
  const people = usePeople();
  const formats = useFormats();
  const { open } = useNavigate();
  const { deleteWithUndo } = useTaskActions();
  if (!task) return null;

  const isDone = task.doneAt !== null;
  const hasReminder = task.hasReminder && !isDone;
  const description = describeTask(task, { people, formats, today: now.date, zone: now.zone });

  return (
    <SwipeToDelete onDelete={() => deleteWithUndo(task)}>
      <Row
        title={task.title}
        subtitle={description}
        subtitleTone={!isDone && isOverdue(getLocalDue(task, now.zone), now) ? 'danger' : 'muted'}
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
    </SwipeToDelete>
  );
});
