import type { ReactElement } from 'react';
import { FormScreen } from '../../components/form/FormScreen';
import type { ScreenProps } from '../../navigation/routes';
import { RecipeFormFields } from './components/RecipeFormFields';
import { useRecipeForm } from './hooks/useRecipeForm';

export function RecipeForm({ route: { params = {} } }: ScreenProps<'RecipeForm'>): ReactElement {
  const form = useRecipeForm(params);
  return (
    <FormScreen form={form} title={params.recipeId ? 'Edit recipe' : 'New recipe'}>
      <RecipeFormFields control={form.control} />
    </FormScreen>
  );
}
