import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { Field } from '../../../components/form/Field';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import type { Routes } from '../../../navigation/routes';
import { themedStyles } from '../../../theme';
import { useQuickAdd } from '../hooks/useQuickAdd';
import { DraftGuard } from './DraftGuard';
import { Suggestions } from './Suggestions';

interface QuickAddProps {
  params: Routes['List'];
  field: RefObject<TextInput | null>;
  onAdded: (itemId: string) => void;
}

const MAX_LINES_SHOWN = 4;
const CHARACTERS_A_LINE = 26;

export function QuickAdd({ params, field, onAdded }: QuickAddProps): ReactElement {
  const { listId } = params;
  const styles = useStyles();
  const { text, problem, type, submit, add, appendLine } = useQuickAdd(listId, (itemId) => {
    field.current?.focus();
    onAdded(itemId);
  });

  // Depends on `params`, which is a new object on each visit, so that the same link also works a second time.
  useEffect(() => {
    if (params.draftText) appendLine(params.draftText);
  }, [params, appendLine]);

  // Not ended by a blur, which can come between pressing a suggestion and letting go of it.
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => subscription.remove();
  }, []);

  return (
    <View style={styles.quickAdd}>
      <DraftGuard hasDraft={text.trim() !== ''} />
      {(isTyping || text !== '') && <Suggestions listId={listId} text={text} onChoose={(entry) => add([entry])} />}
      <Field error={problem}>
        <View style={styles.line}>
          <View style={styles.field}>
            {/* Multi-line, because a phone drops the line breaks of what is pasted into a single line. */}
            <Input
              ref={field}
              label="Add an item"
              placeholder="Add an item"
              multiline
              numberOfLines={linesShown(text)}
              submitBehavior="submit"
              value={text}
              invalid={problem !== undefined}
              onChangeText={type}
              onSubmitEditing={submit}
              onFocus={() => setIsTyping(true)}
            />
          </View>
          <IconButton
            variant="primary"
            icon="plus"
            label="Add"
            onPress={text ? submit : () => field.current?.focus()}
          />
        </View>
      </Field>
    </View>
  );
}

function linesShown(text: string): number {
  const lines = Math.max(text.split('\n', MAX_LINES_SHOWN).length, Math.ceil(text.length / CHARACTERS_A_LINE));
  return Math.min(lines, MAX_LINES_SHOWN);
}

const useStyles = themedStyles(({ spacing }) => ({
  quickAdd: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
}));
