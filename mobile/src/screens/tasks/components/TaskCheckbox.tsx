import type { ReactElement } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { useTaskActions } from '../hooks/useTaskActions';
import type { Task } from '../kinds';

interface TaskCheckboxProps {
  task: Task;
  /** Called before the record changes. */
  onToggle: () => void;
}

export function TaskCheckbox({ task, onToggle }: TaskCheckboxProps): ReactElement {
  const { completeWithUndo, reopenWithUndo } = useTaskActions();

  function handleChange(isChecked: boolean): void {
    onToggle();
    if (isChecked) completeWithUndo(task);
    else reopenWithUndo(task);
  }

  return <Checkbox label={task.title} checked={task.doneAt !== null} onChange={handleChange} />;
}
