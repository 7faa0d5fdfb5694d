import type { ReactElement } from 'react';
import { PhotoField } from '../../../components/form/PhotoField';
import { TextField } from '../../../components/form/TextField';
import type { RecipeSchemaForm } from '../hooks/useRecipeForm';

export function RecipeFormFields({ control }: Pick<RecipeSchemaForm, 'control'>): ReactElement {
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <PhotoField control={control} name="imageRef" label="Photo" />
      <TextField control={control} name="servings" label="Servings" inputMode="numeric" />
      <TextField
        control={control}
        name="ingredients"
        label="Ingredients"
        hint="One on each line. End a line with a colon for a heading."
        autoCapitalize="none"
        multiline
      />
      <TextField control={control} name="steps" label="Steps" hint="Start each step on a new line." multiline />
      <TextField
        control={control}
        name="sourceUrl"
        label="Link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
