import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Notice } from '../../../components/Notice';
import { Scroller } from '../../../components/Scroller';
import { themedStyles } from '../../../theme';

interface PdfPasswordFormProps {
  wasIncorrect: boolean;
  onSubmit: (password: string) => void;
}

const passwordSchema = z.object({ password: z.string().min(1, 'Enter the password.') });

export function PdfPasswordForm({ wasIncorrect, onSubmit }: PdfPasswordFormProps): ReactElement {
  const styles = useStyles();
  const form = useSchemaForm({
    schema: passwordSchema,
    defaults: { password: '' },
    onSubmit: ({ password }) => onSubmit(password),
  });

  return (
    <Scroller contentContainerStyle={styles.form}>
      {wasIncorrect ? (
        <Notice variant="error" message="That password is not right. Try again." />
      ) : (
        <Notice icon="key" message="This PDF has a password of its own. Twofold does not save it." />
      )}
      <TextField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => void form.submit()}
      />
      <Button label="Open PDF" onPress={form.submit} />
    </Scroller>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ form: { gap: spacing.lg, padding: spacing.gutter } }));
