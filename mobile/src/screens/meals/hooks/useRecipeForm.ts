import { useNavigationState } from '@react-navigation/native';
import { useRecordSaver } from '../../../components/form/useRecordSaver';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { useIsAreaVisible } from '../../../navigation/AreasContext';
import { useNavigate } from '../../../navigation/useNavigate';
import { planRecipe } from '../edits/plan';
import { recipeKind, type RecipeFields, type SlotPosition } from '../kinds';
import { createFormValues, recipeFormSchema, type RecipeFormValues } from '../rules/recipeForm';

export type RecipeSchemaForm = SchemaForm<RecipeFormValues, RecipeFields>;

interface RecipeFormOptions {
  /** The recipe to edit. Without it, the form creates one from `draft`. */
  recipeId?: string;
  draft?: Partial<RecipeFields>;
  /** The slot in which the saved recipe is planned. */
  position?: SlotPosition;
}

export function useRecipeForm({ recipeId, draft, position }: RecipeFormOptions): RecipeSchemaForm {
  const records = useRecords();
  const showNewRecipe = useShowNewRecipe();
  const { record, save } = useRecordSaver(recipeKind, recipeId);

  return useSchemaForm({
    schema: recipeFormSchema,
    defaults: createFormValues(record ?? draft),
    onSubmit: (fields) => {
      const id = save(fields);
      if (position) planRecipe(records, position, { id, title: fields.title });
      else if (id !== recipeId) showNewRecipe(id);
    },
  });
}

function useShowNewRecipe(): (recipeId: string) => void {
  const showToast = useToast();
  const { open } = useNavigate();
  const isMealsVisible = useIsAreaVisible('meals');
  // The root stack holds the tabs and this form. Opening a page would close any modal between them.
  const isAboveAnotherModal = useNavigationState(({ routes }) => routes.length > 2);

  return (recipeId) => {
    if (isMealsVisible && !isAboveAnotherModal) open({ name: 'Recipe', params: { recipeId } });
    else showToast('Recipe saved in Meals');
  };
}
