import type { Area } from '../../navigation/area';
import type { PlainDate } from '../../utils/dates';
import { changeSources } from './alerts';
import { MealsCard } from './components/MealsCard';
import type { ReviewScope } from './edits/shopping';
import { guide } from './guide';
import { IngredientReviewScreen } from './IngredientReviewScreen';
import { mealsKinds, mealSlotKind, type SlotPosition } from './kinds';
import { MealsScreen } from './MealsScreen';
import { RecipeForm } from './RecipeForm';
import { RecipeImportScreen } from './RecipeImportScreen';
import { RecipePasteForm } from './RecipePasteForm';
import { RecipeScreen } from './RecipeScreen';
import { listSearchEntries } from './search';

declare module '../../navigation/routes' {
  interface Routes {
    /** Shows the week that contains `date`. `highlightId` is a meal slot in that week. */
    Meals: { date: PlainDate; highlightId?: string } | undefined;
    /** With `mealSlotId`, the recipe is shown for that meal's servings. */
    Recipe: { recipeId: string; mealSlotId?: string };
    /** With `position`, a new recipe is planned in that slot once it is saved. */
    RecipeForm: { recipeId?: string; position?: SlotPosition } | undefined;
    RecipePasteForm: { position?: SlotPosition } | undefined;
    RecipeImport: { text: string; position?: SlotPosition };
    IngredientReview: ReviewScope;
  }
}

export const mealsArea: Area = {
  id: 'meals',
  title: 'Meals',
  icon: 'coffee',
  home: 'Meals',
  pages: { Meals: MealsScreen, Recipe: RecipeScreen },
  modals: { RecipeForm, RecipePasteForm, RecipeImport: RecipeImportScreen, IngredientReview: IngredientReviewScreen },
  kinds: mealsKinds,
  quickActions: [{ label: 'Import a recipe', icon: 'download', destination: () => ({ name: 'RecipePasteForm' }) }],
  setupSteps: [
    {
      label: 'Plan a meal',
      hint: 'Turn the week’s recipes into a shopping list',
      icon: 'coffee',
      destination: () => ({ name: 'Meals' }),
      isDone: (records) => records.hasAny(mealSlotKind),
    },
  ],
  DashboardCard: MealsCard,
  getSharedTextDestination: (text) => ({ name: 'RecipeImport', params: { text } }),
  guide,
  listSearchEntries,
  changeSources,
};
