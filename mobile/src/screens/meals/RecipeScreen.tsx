import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { usePorts } from '../../context/PortsContext';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useIsAreaVisible } from '../../navigation/AreasContext';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { IngredientsCard } from './components/IngredientsCard';
import { PlanRecipeButton } from './components/PlanRecipeButton';
import { RecipeMenu } from './components/RecipeMenu';
import { StepsCard } from './components/StepsCard';
import type { ReviewScope } from './edits/shopping';
import { mealSlotKind, recipeKind, type MealSlot, type Recipe } from './kinds';
import { getSiteName } from './rules/links';
import { getBaseServings } from './rules/servings';

export function RecipeScreen({ route: { params } }: ScreenProps<'Recipe'>): ReactElement {
  const recipe = useRecord(recipeKind, params.recipeId);
  const mealSlot = useRecord(mealSlotKind, params.mealSlotId);
  const { back } = useNavigate();

  if (!recipe) {
    return <DeletedRecordScreen title="Recipe" noun="recipe" action={{ label: 'Back to Meals', onPress: back }} />;
  }
  return <CookingView key={recipe.id} recipe={recipe} meal={mealSlot?.recipeId === recipe.id ? mealSlot : undefined} />;
}

/** With a `meal`, the stepper edits that meal's servings. Without one, it only scales this view. */
function CookingView({ recipe, meal }: { recipe: Recipe; meal: MealSlot | undefined }): ReactElement {
  const records = useRecords();
  const { links } = usePorts();
  const { open } = useNavigate();
  const hasLists = useIsAreaVisible('lists');
  const [unplannedServings, setUnplannedServings] = useState<number | null>(null);
  useKeepAwake();

  const { id: recipeId, title, imageRef, ingredients, steps, sourceUrl } = recipe;
  const servings = (meal ? meal.servings : unplannedServings) ?? getBaseServings(recipe);
  const reviewScope: ReviewScope = meal ? { mealSlotId: meal.id } : { recipeId, servings };

  function handleServingsChange(value: number): void {
    if (meal) records.update(mealSlotKind, meal.id, { servings: value });
    else setUnplannedServings(value);
  }

  const footer = (
    <Columns>
      {hasLists && ingredients.length > 0 && (
        <Button
          variant="tinted"
          icon="shopping-cart"
          label="Add to list"
          onPress={() => open({ name: 'IngredientReview', params: reviewScope })}
        />
      )}
      <PlanRecipeButton recipe={recipe} servings={servings === getBaseServings(recipe) ? null : servings} />
    </Columns>
  );

  return (
    <Screen title="Recipe" actions={<RecipeMenu recipe={recipe} />} footer={footer}>
      {imageRef && <StoredImage fileId={imageRef} label={`Photo of ${title}`} shape="banner" />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {ingredients.length > 0 && (
        <IngredientsCard recipe={recipe} servings={servings} onServingsChange={handleServingsChange} />
      )}
      {steps.length > 0 && <StepsCard steps={steps} />}
      {ingredients.length === 0 && (
        <Notice
          message="This recipe has no ingredients yet."
          action={{ label: 'Edit', onPress: () => open({ name: 'RecipeForm', params: { recipeId } }) }}
        />
      )}
      {sourceUrl && (
        <Row
          icon="external-link"
          title={`Open on ${getSiteName(sourceUrl)}`}
          onPress={() => void links.openInBrowser(sourceUrl)}
        />
      )}
    </Screen>
  );
}
