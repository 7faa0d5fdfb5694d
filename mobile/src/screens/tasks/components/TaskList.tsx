import { memo, useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../components/Button';
import { ItemList, type Section } from '../../../components/ItemList';
import { useHighlightRequest, type HighlightRequest, type RowHighlighter } from '../../../hooks/useHighlightRequest';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import { useFrozenValue } from '../hooks/useFrozenValue';
import { OVERDUE_SECTION_KEY, useTaskSections } from '../hooks/useTaskSections';
import type { Task } from '../kinds';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  /** Null lists every member's tasks. */
  memberId: string | null;
  highlightRequest: HighlightRequest;
  empty: ReactElement;
  ref: Ref<RowHighlighter>;
}

export function TaskList({ memberId, highlightRequest, empty, ref }: TaskListProps): ReactElement {
  const { highlightId } = useHighlightRequest(highlightRequest, ref);
  const { sections: latestSections, showMoreDone } = useTaskSections(memberId, highlightId);
  const { value: sections, freezeValue } = useFrozenValue(latestSections);
  if (sections.every(({ items }) => items.length === 0)) return empty;

  return (
    <TaskSections sections={sections} highlightId={highlightId} onToggle={freezeValue} onShowMore={showMoreDone} />
  );
}

interface TaskSectionsProps {
  sections: readonly Section<Task>[];
  highlightId: string | undefined;
  onToggle: () => void;
  onShowMore: (() => void) | undefined;
}

const getTaskId = (task: Task): string => task.id;

function selectOverdueTasks(sections: readonly Section<Task>[]): ReadonlySet<Task> {
  return new Set(sections.find(({ key }) => key === OVERDUE_SECTION_KEY)?.items);
}

/** Memoised: `sections` is frozen during a tick, so only the ticked row renders. */
const TaskSections = memo(function TaskSections({
  sections,
  highlightId,
  onToggle,
  onShowMore,
}: TaskSectionsProps): ReactElement {
  const today = useToday();
  const zone = useTimeZone();
  const overdueTasks = useShallow(selectOverdueTasks)(sections);

  const renderTask = useCallback(
    (task: Task, highlighted: boolean) => (
      <TaskRow
        listedTask={task}
        today={today}
        zone={zone}
        isOverdue={overdueTasks.has(task)}
        highlighted={highlighted}
        onToggle={onToggle}
      />
    ),
    [today, zone, overdueTasks, onToggle],
  );
  const footer = useMemo(
    () => onShowMore && <Button variant="plain" label="Show earlier" onPress={onShowMore} />,
    [onShowMore],
  );

  return (
    <ItemList
      sections={sections}
      counted={false}
      keyOf={getTaskId}
      highlightKey={highlightId}
      renderItem={renderTask}
      footer={footer}
    />
  );
});
