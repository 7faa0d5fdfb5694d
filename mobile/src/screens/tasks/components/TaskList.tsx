import { memo, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ItemList, type Section } from '../../../components/ItemList';
import { useFrozenValue } from '../hooks/useFrozenValue';
import { useTaskSections } from '../hooks/useTaskSections';
import type { ZonedWallClock } from '../hooks/useWallClock';
import type { Task } from '../kinds';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  /** Null lists every member's tasks. */
  memberId: string | null;
  now: ZonedWallClock;
  highlightId: string | undefined;
  empty: ReactElement;
}

export function TaskList({ memberId, now, highlightId, empty }: TaskListProps): ReactElement {
  const { sections: latestSections, showMoreDone } = useTaskSections(memberId, now, highlightId);
  const { value: sections, freezeValue } = useFrozenValue(latestSections);
  if (sections.every(({ items }) => items.length === 0)) return empty;

  return (
    <TaskSections
      sections={sections}
      now={now}
      highlightId={highlightId}
      onToggle={freezeValue}
      onShowMore={showMoreDone}
    />
  );
}

interface TaskSectionsProps extends Pick<TaskListProps, 'now' | 'highlightId'> {
  sections: readonly Section<Task>[];
  onToggle: () => void;
  onShowMore: (() => void) | undefined;
}

const getTaskId = (task: Task): string => task.id;

/** Memoised: `sections` is frozen during a tick, so only the ticked row renders. */
const TaskSections = memo(function TaskSections({
  sections,
  now,
  highlightId,
  onToggle,
  onShowMore,
}: TaskSectionsProps): ReactElement {
  return (
    <ItemList
      sections={sections}
      counted={false}
      keyOf={getTaskId}
      highlightKey={highlightId}
      renderItem={(task, highlighted) => (
        <TaskRow listedTask={task} now={now} highlighted={highlighted} onToggle={onToggle} />
      )}
      footer={onShowMore && <Button variant="plain" label="Show earlier" onPress={onShowMore} />}
    />
  );
});
