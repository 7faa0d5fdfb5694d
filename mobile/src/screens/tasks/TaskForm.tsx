import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { PersonField } from '../../components/form/PersonField';
import { StepperField } from '../../components/form/StepperField';
import { TextField } from '../../components/form/TextField';
import { ToggleField } from '../../components/form/ToggleField';
import { NotificationPermissionHint } from '../../components/NotificationPermissionHint';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { usePeople } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { BOTH, involves } from '../../services/household/people';
import { DEFAULT_REMINDER_TIME } from '../../services/reminders/reminder';
import { counted } from '../../utils/text';
import { DueFields } from './components/DueFields';
import { useTaskActions } from './hooks/useTaskActions';
import { useTaskForm } from './hooks/useTaskForm';
import { MAX_REPEAT_INTERVAL } from './kinds';
import { REPEAT_LABELS, REPEAT_UNITS } from './rules/labels';

const REPEAT_OPTIONS = [
  { value: null, label: 'Never' },
  ...Object.entries(REPEAT_LABELS).map(([value, label]) => ({ value, label })),
];

export function TaskForm({ route: { params } }: ScreenProps<'TaskForm'>): ReactElement {
  const form = useTaskForm(params);
  const { control, task } = form;
  const { me, partner } = usePeople();
  const formats = useFormats();
  const { deleteWithUndo } = useTaskActions();
  const [assignee, dueTime, repeat, hasReminder, takesTurns] = useWatch({
    control,
    name: ['assignee', 'dueTime', 'repeat', 'hasReminder', 'takesTurns'],
  });
  const canTakeTurns = partner !== null && Boolean(repeat) && assignee !== BOTH;
  const isReminded = (memberId: string): boolean =>
    Boolean(hasReminder) && (involves(assignee, memberId) || (canTakeTurns && Boolean(takesTurns)));

  return (
    <FormScreen
      form={form}
      title={task ? 'Edit task' : 'New task'}
      deleteLabel="Delete task"
      onDelete={task && (() => deleteWithUndo(task))}
    >
      <TextField
        control={control}
        name="title"
        label="Task"
        placeholder="What needs doing?"
        returnKeyType="done"
        autoFocus={!task}
      />
      <PersonField control={control} name="assignee" label="Who" allowBoth />
      <DueFields control={control} task={task} />
      <ChoiceField control={control} name="repeat" label="Repeat" options={REPEAT_OPTIONS} />
      {repeat ? (
        <StepperField
          control={control}
          name="repeatInterval"
          label="Every"
          min={1}
          max={MAX_REPEAT_INTERVAL}
          format={(count) => counted(count, REPEAT_UNITS[repeat])}
        />
      ) : null}
      {canTakeTurns && (
        <ToggleField
          control={control}
          name="takesTurns"
          label="Take turns"
          hint="It goes to the other person each time"
        />
      )}
      <ToggleField
        control={control}
        name="hasReminder"
        label="Reminder"
        hint={`At ${formats.time(dueTime ?? DEFAULT_REMINDER_TIME)} on the day it is due`}
      />
      {isReminded(me.id) && <NotificationPermissionHint />}
      {partner && isReminded(partner.id) && (
        <Text variant="caption" tone="muted">
          {`${partner.displayName}’s reminder takes effect once their phone has synced.`}
        </Text>
      )}
      <TextField control={control} name="note" label="Note" multiline />
    </FormScreen>
  );
}
