import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { FormScreen } from '../../components/form/FormScreen';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Frame } from '../../components/Frame';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { Scroller } from '../../components/Scroller';
import { Skeleton } from '../../components/Skeleton';
import { useHome } from '../../context/HomeContext';
import { usePorts } from '../../context/PortsContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { RecipeFormFields } from './components/RecipeFormFields';
import { importRecipe, type ImportResult } from './edits/importRecipe';
import { useRecipeForm } from './hooks/useRecipeForm';
import { recipesBySourceUrl, type SlotPosition } from './kinds';

export function RecipeImportScreen({ route: { params } }: ScreenProps<'RecipeImport'>): ReactElement {
  const { webClient } = usePorts();
  const { files } = useHome();
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['recipeImport', params.text],
    queryFn: ({ signal }) => importRecipe(params.text, { webClient, files, signal }),
    // A background refetch would replace the form and its input.
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!result || isFetching) return <ImportProgress />;
  return <ImportReview result={result} position={params.position} onRetry={refetch} />;
}

function ImportProgress(): ReactElement {
  const styles = useStyles();
  const { back } = useNavigate();
  return (
    <Frame>
      <ModalHeader title="Reading the recipe…" onClose={back} />
      <Scroller contentContainerStyle={styles.progress}>
        <Skeleton rows={2} />
        <Skeleton rows={2} height={140} />
      </Scroller>
    </Frame>
  );
}

interface ImportReviewProps {
  result: ImportResult;
  position: SlotPosition | undefined;
  onRetry: () => unknown;
}

function ImportReview({ result: { draft, problem, canRetry }, position, onRetry }: ImportReviewProps): ReactElement {
  const form = useRecipeForm({ draft, position });
  const { isDirty } = useFormState({ control: form.control });
  // `FormScreen` guards edits only. A recipe from pasted text has no link from which to import it again.
  useDiscardGuard(!isDirty && !draft.sourceUrl && problem === null, () => form.latch.current.isLocked);
  const records = useRecords();
  // Read once, so that saving this recipe does not report it as its own duplicate.
  const [duplicate] = useState(() => records.where(recipesBySourceUrl, draft.sourceUrl ?? '')[0]);
  // A retry replaces the form, so it is offered only until the first edit.
  const retryAction = canRetry && !isDirty ? { label: 'Try again', onPress: () => onRetry() } : undefined;

  return (
    <FormScreen form={form} title="Review recipe">
      {problem && (
        <Notice variant="error" message={`${problem} You can fill in the rest yourself.`} action={retryAction} />
      )}
      {duplicate && <Notice message={`You have already saved this page as “${duplicate.title}”.`} />}
      <RecipeFormFields control={form.control} />
    </FormScreen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  progress: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
