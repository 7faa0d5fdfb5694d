import type { ReactElement } from 'react';
import { PhotoField } from '../../../components/form/PhotoField';
import { TextField } from '../../../components/form/TextField';
import type { RecipeSchemaForm } from '../hooks/useRecipeForm';

export function RecipeFormFields({ control }: Pick<RecipeSchemaForm, 'control'>): ReactElement {
  return (
    <>
      <TextField control={control} name="title" label="Title" placeholder="Lentil soup, banana bread…" />
      <PhotoField control={control} name="imageRef" label="Photo" />
      <TextField control={control} name="servings" label="Servings" placeholder="Optional" inputMode="numeric" />
      <TextField
        control={control}
        name="ingredients"
        label="Ingredients"
        placeholder="250 g red lentils"
        hint="One on each line. End a line with a colon for a heading."
        autoCapitalize="none"
        multiline
      />
      <TextField control={control} name="steps" label="Steps" hint="Start each step on a new line." multiline />
      <TextField
        control={control}
        name="sourceUrl"
        label="Link"
        placeholder="Optional"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
