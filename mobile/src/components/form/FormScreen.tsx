import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { themedStyles } from '../../theme';
import { Button } from '../Button';
import { Frame } from '../Frame';
import { ModalHeader } from '../ModalHeader';
import { Notice } from '../Notice';
import { useDiscardGuard } from './useDiscardGuard';
import { Scroller } from '../Scroller';
import type { SchemaForm } from './useSchemaForm';

interface FormScreenProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  title: string;
  saveLabel?: string;
  /** It asks first or offers Undo. The form then closes, unless this gives false. */
  onDelete?: () => unknown;
  deleteLabel?: string;
  /** Pinned above the save button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form as a modal screen. It closes by itself once it has saved. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  title,
  saveLabel = 'Save',
  onDelete,
  deleteLabel = 'Delete',
  footer,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { control, failure, latch, submit } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const isDeleting = useRef(false);

  const close = useCallback(() => {
    // Saving or deleting may have moved on already.
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  useEffect(() => {
    latch.current.close = close;
  }, [close, latch]);

  useDiscardGuard(isDirty, () => latch.current.isLocked || isDeleting.current);

  async function remove(): Promise<void> {
    if (isDeleting.current) return;
    isDeleting.current = true;
    let isDeleted = false;
    try {
      isDeleted = (await onDelete?.()) !== false;
    } finally {
      isDeleting.current = isDeleted;
    }
    if (isDeleted) close();
  }

  // The field at fault may be scrolled out of view.
  const problem = failure ?? (Object.keys(errors).length > 0 ? 'Check the fields marked above.' : null);

  return (
    <Frame
      footer={
        <>
          {problem ? <Notice variant="error" message={problem} /> : null}
          {footer}
          <Button label={saveLabel} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ModalHeader title={title} onClose={close} />
      <Scroller contentContainerStyle={styles.fields}>
        {children}
        {onDelete && <Button variant="danger" icon="trash-2" label={deleteLabel} onPress={remove} />}
      </Scroller>
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
