import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useRecords } from '../../../hooks/useRecords';
import { useIsAreaVisible } from '../../../navigation/AreasContext';
import type { Destination } from '../../../navigation/routes';
import { useNavigate } from '../../../navigation/useNavigate';
import { clearMeal } from '../edits/plan';
import type { ResolvedMeal } from '../hooks/useWeekMeals';
import { mealSlotKind } from '../kinds';
import { formatPosition } from '../rules/slots';
import { ServingsStepper } from './ServingsStepper';

interface MealSheetProps {
  meal: ResolvedMeal;
  onMove: () => void;
  onReplace: () => void;
  onClose: () => void;
}

/** The servings and the actions of one planned meal. */
export function MealSheet({ meal, onMove, onReplace, onClose }: MealSheetProps): ReactElement {
  const records = useRecords();
  const formats = useFormats();
  const showToast = useToast();
  const { open } = useNavigate();
  const { title, recipe } = meal;
  const hasLists = useIsAreaVisible('lists');

  function handleOpen(destination: Destination): void {
    onClose();
    open(destination);
  }

  function handleClear(): void {
    onClose();
    showToast('Meal cleared', { onUndo: clearMeal(records, meal) });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="label" tone="accent">
        {formatPosition(meal, formats)}
      </Text>
      {recipe && (
        <>
          <Card>
            <ServingsStepper
              recipe={recipe}
              servings={meal.servings}
              onChange={(servings) => records.update(mealSlotKind, meal.id, { servings })}
            />
          </Card>
          <Card divided>
            <Row
              icon="book-open"
              title="Open recipe"
              onPress={() => handleOpen({ name: 'Recipe', params: { recipeId: recipe.id, mealSlotId: meal.id } })}
            />
            {hasLists && (
              <Row
                icon="shopping-cart"
                title="Add ingredients to list"
                onPress={() => handleOpen({ name: 'IngredientReview', params: { mealSlotId: meal.id } })}
              />
            )}
          </Card>
        </>
      )}
      <Card divided>
        <Row icon="move" title="Move" onPress={onMove} />
        <Row icon="refresh-cw" title="Choose another meal" onPress={onReplace} />
        <Row icon="x-circle" tone="danger" title="Clear" onPress={handleClear} />
      </Card>
    </Sheet>
  );
}
