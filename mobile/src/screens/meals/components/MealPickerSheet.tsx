import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import type { Destination } from '../../../navigation/routes';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import { planRecipe, planText } from '../edits/plan';
import type { Undo } from '../edits/undo';
import { mealTextSchema, type SlotPosition } from '../kinds';
import { SLOT_LABELS } from '../rules/slots';
import { NewRecipeButtons } from './NewRecipeButtons';
import { RecipeList } from './RecipeList';

const SUGGESTED_TEXTS = ['Leftovers', 'Eating out', 'Takeaway'];

interface MealPickerSheetProps {
  position: SlotPosition;
  /** True if the slot already holds a meal. */
  isReplacing: boolean;
  onClose: () => void;
}

/** Fills the slot at `position` with a recipe or free text. */
export function MealPickerSheet({ position, isReplacing, onClose }: MealPickerSheetProps): ReactElement {
  const records = useRecords();
  const formats = useFormats();
  const today = useToday();
  const showToast = useToast();
  const { open } = useNavigate();
  const [query, setQuery] = useState('');

  function handlePlanned(onUndo: Undo): void {
    onClose();
    if (isReplacing) showToast('Meal changed', { onUndo });
  }

  function handleOpen(destination: Destination): void {
    onClose();
    open(destination);
  }

  return (
    <Sheet
      title={`${SLOT_LABELS[position.slot]} · ${formats.day(position.date, today)}`}
      scroll={false}
      onClose={onClose}
      // While typing, the results need all the height above the keyboard.
      footer={query === '' && <NewRecipeButtons position={position} onOpen={handleOpen} />}
    >
      <RecipeList
        searchLabel="Search recipes or type a meal"
        query={query}
        onQueryChange={setQuery}
        onSelect={(recipe) => handlePlanned(planRecipe(records, position, recipe))}
        header={<FreeTextChoices query={query} onSelect={(text) => handlePlanned(planText(records, position, text))} />}
      />
    </Sheet>
  );
}

function FreeTextChoices({ query, onSelect }: { query: string; onSelect: (text: string) => void }): ReactElement {
  const styles = useStyles();
  const { data: text, error } = mealTextSchema.safeParse(query);
  const problem = error?.issues[0]?.message;

  if (problem) return <Notice variant="error" message={problem} />;
  if (text)
    return <Row icon="edit-3" title={`Plan “${text}”`} subtitle="Without a recipe" onPress={() => onSelect(text)} />;
  return (
    <View style={styles.suggestions}>
      {SUGGESTED_TEXTS.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
