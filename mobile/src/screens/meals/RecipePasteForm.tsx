import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { usePorts } from '../../context/PortsContext';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { requiredText } from '../../utils/validation';
import { MAX_IMPORT_TEXT_LENGTH } from './edits/importRecipe';

const schema = z.object({ text: requiredText('Paste a link or the text of a recipe.', MAX_IMPORT_TEXT_LENGTH) });

export function RecipePasteForm({ route: { params } }: ScreenProps<'RecipePasteForm'>): ReactElement {
  const { clipboard } = usePorts();
  const { replace } = useNavigate();
  const form = useSchemaForm({
    schema,
    defaults: { text: '' },
    onSubmit: ({ text }) => replace({ name: 'RecipeImport', params: { text, position: params?.position } }),
  });

  async function handlePaste(): Promise<void> {
    const text = await clipboard.paste();
    if (text.trim()) form.setValue('text', text, { shouldValidate: true });
    else form.setError('text', { message: 'There is nothing to paste. Copy a link or a recipe first.' });
  }

  return (
    <FormScreen form={form} title="Import a recipe" saveLabel="Read recipe">
      <TextField
        control={form.control}
        name="text"
        label="Link or recipe text"
        hint="You can also tap Share in your browser or another app, and choose Twofold."
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button variant="tinted" icon="clipboard" label="Paste" onPress={handlePaste} />
    </FormScreen>
  );
}
