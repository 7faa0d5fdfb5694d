import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useFormats } from '../../../hooks/useFormats';
import { useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import { useWallClock } from '../hooks/useWallClock';
import { taskKind, taskSchema } from '../kinds';
import { formatDue, formatRepeat, joinLabels } from '../rules/labels';
import { createUnscheduledEntry, parseQuickEntry } from '../rules/quickEntry';

interface QuickAddTaskProps {
  assigneeId: string;
  onAdd: (taskId: string) => void;
}

export function QuickAddTask({ assigneeId, onAdd }: QuickAddTaskProps): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const formats = useFormats();
  const now = useWallClock();
  const { open } = useNavigate();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [isLiteral, setIsLiteral] = useState(false);
  const entry = isLiteral ? createUnscheduledEntry(text) : parseQuickEntry(text, now);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
    if (nextText === '') setIsLiteral(false);
  }

  function handleSubmit(): void {
    if (!entry.title) return;
    const result = taskSchema.safeParse({ ...entry, assignee: assigneeId, zone: entry.dueTime ? now.zone : null });
    if (!result.success) return setError(result.error.issues[0]?.message);
    handleChangeText('');
    onAdd(records.create(taskKind, result.data));
  }

  return (
    <Field error={error}>
      {entry.dueDate ? (
        <View style={styles.line}>
          <Icon name={entry.repeat ? 'repeat' : 'calendar'} size={15} tone="accent" />
          <Text aria-live="polite" variant="label" style={styles.fill}>
            {joinLabels([
              formatDue({ date: entry.dueDate, time: entry.dueTime }, now.date, formats),
              formatRepeat(entry),
            ])}
          </Text>
          <TextLink label="Keep as text" onPress={() => setIsLiteral(true)} />
        </View>
      ) : null}
      <View style={styles.line}>
        <View style={styles.fill}>
          <Input
            label="Add a task"
            placeholder="Add a task"
            returnKeyType="done"
            submitBehavior={entry.title ? 'submit' : 'blurAndSubmit'}
            value={text}
            invalid={error !== undefined}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
          />
        </View>
        {entry.title ? (
          <IconButton variant="primary" icon="arrow-up" label="Add" onPress={handleSubmit} />
        ) : (
          <IconButton
            variant="primary"
            icon="plus"
            label="New task"
            onPress={() => open({ name: 'TaskForm', params: { assigneeId } })}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
