import { memo, type ReactElement } from 'react';
import { Avatars } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TodayCard } from '../../../components/TodayCard';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useHasRecords, useRecord } from '../../../hooks/useRecords';
import { useTimeZone } from '../../../hooks/useToday';
import { useNavigate } from '../../../navigation/useNavigate';
import { membersFor } from '../../../services/household/people';
import { useFrozenValue } from '../hooks/useFrozenValue';
import { useTaskGroups } from '../hooks/useTaskGroups';
import { taskKind } from '../kinds';
import { ALL_TASKS_DESTINATION, getTaskDestination } from '../routes';
import { getLocalDue } from '../rules/due';
import { selectCardTasks } from '../rules/queries';
import { TaskCheckbox } from './TaskCheckbox';

export function DueTasksCard(): ReactElement | null {
  const zone = useTimeZone();
  const { open } = useNavigate();
  const hasTasks = useHasRecords(taskKind);
  const { value: groups, freezeValue } = useFrozenValue(useTaskGroups(null));
  if (!hasTasks) return null;

  const tasks = selectCardTasks(groups);
  const omittedCount = groups.overdue.length + groups.today.length - tasks.length;

  return (
    <TodayCard
      icon="check-circle"
      title="Tasks"
      linkLabel="All tasks"
      destination={ALL_TASKS_DESTINATION}
      isEmpty={tasks.length === 0}
      emptyMessage="Nothing due today"
      divided
    >
      {tasks.map((task) => (
        <DueTaskRow
          key={task.id}
          taskId={task.id}
          zone={zone}
          isOverdue={groups.overdue.includes(task)}
          onToggle={freezeValue}
        />
      ))}
      {omittedCount > 0 && (
        <Row title={`${omittedCount} more`} tone="muted" onPress={() => open(ALL_TASKS_DESTINATION)} />
      )}
    </TodayCard>
  );
}

interface DueTaskRowProps {
  taskId: string;
  zone: string;
  isOverdue: boolean;
  onToggle: () => void;
}

const DueTaskRow = memo(function DueTaskRow({
  taskId,
  zone,
  isOverdue,
  onToggle,
}: DueTaskRowProps): ReactElement | null {
  const task = useRecord(taskKind, taskId);
  const people = usePeople();
  const formats = useFormats();
  const { open } = useNavigate();
  if (!task) return null;

  const due = getLocalDue(task, zone);

  return (
    <Row
      title={task.title}
      value={!isOverdue && due?.time ? formats.time(due.time) : null}
      struck={task.doneAt !== null}
      leading={<TaskCheckbox task={task} onToggle={onToggle} />}
      trailing={
        <>
          {isOverdue && (
            <Text variant="caption" tone="danger">
              Overdue
            </Text>
          )}
          <Avatars members={membersFor(task.assignee, people)} />
        </>
      }
      onPress={() => open(getTaskDestination(taskId))}
    />
  );
});
