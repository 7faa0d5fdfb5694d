import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Frame } from '../../components/Frame';
import { ItemList, type Section } from '../../components/ItemList';
import { ModalHeader } from '../../components/ModalHeader';
import { Notice } from '../../components/Notice';
import { useToast } from '../../context/ToastContext';
import { useAllRecords, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { counted } from '../../utils/text';
import { aisleChoiceKind, aisleFinder, AISLES } from '../lists/exports';
import { ReviewRangeControl } from './components/ReviewRangeControl';
import { ReviewRow } from './components/ReviewRow';
import { addLinesToShopping } from './edits/shopping';
import { useOpenShoppingItems } from './hooks/useOpenShoppingItems';
import { useReviewLines } from './hooks/useReviewLines';
import type { ReviewLine } from './rules/review';

export function IngredientReviewScreen({ route: { params } }: ScreenProps<'IngredientReview'>): ReactElement {
  const records = useRecords();
  const showToast = useToast();
  const { back } = useNavigate();
  const [scope, setScope] = useState(params);
  const lines = useReviewLines(scope);
  const sections = useAisleSections(lines);
  const findOpenItems = useOpenShoppingItems();
  const [overrides, setOverrides] = useState<ReadonlyMap<string, boolean>>(new Map());
  const hasSubmitted = useRef(false);

  const isSelected = (line: ReviewLine): boolean => overrides.get(line.key) ?? !line.isAdded;
  const selectedLines = lines.filter(isSelected);
  const pendingLines = lines.filter(({ isAdded }) => !isAdded);

  function handleSubmit(): void {
    // A second tap can arrive before the next render.
    if (hasSubmitted.current) return;
    hasSubmitted.current = true;
    const onUndo = addLinesToShopping(records, selectedLines);
    back();
    showToast(`${counted(selectedLines.length, 'item')} added to the list`, { onUndo });
  }

  const selectAll = { label: 'Select all', onPress: () => setOverrides(new Map()) };
  const selectNone = {
    label: 'Select none',
    onPress: () => setOverrides(new Map(lines.map(({ key }) => [key, false]))),
  };
  const header =
    pendingLines.length > 0 ? (
      <Notice
        message="Untick what you already have."
        action={pendingLines.every(isSelected) ? selectNone : selectAll}
      />
    ) : (
      <Notice variant="success" message="All of this has been added already. Tick anything you need again." />
    );
  const footer =
    selectedLines.length > 0 ? (
      <Button icon="shopping-cart" label={`Add ${counted(selectedLines.length, 'item')}`} onPress={handleSubmit} />
    ) : (
      <Button variant="tinted" label="Done" onPress={back} />
    );

  return (
    <Frame footer={footer}>
      <ModalHeader title="Add ingredients to list" onClose={back} />
      {'weekStart' in scope && (
        <ReviewRangeControl {...scope} onChange={(fromDate) => setScope({ ...scope, fromDate })} />
      )}
      <ItemList
        sections={sections}
        keyOf={({ key }) => key}
        header={lines.length > 0 ? header : null}
        empty={
          <EmptyState icon="shopping-cart" message="There are no ingredients here. Edit the recipe to add some." />
        }
        renderItem={(line) => (
          <ReviewRow
            line={line}
            openItems={findOpenItems(line.text)}
            showsMealTitles={'weekStart' in scope}
            isSelected={isSelected(line)}
            onChange={(value) => setOverrides(new Map(overrides).set(line.key, value))}
          />
        )}
      />
    </Frame>
  );
}

function useAisleSections(lines: readonly ReviewLine[]): Section<ReviewLine>[] {
  const aisleChoices = useAllRecords(aisleChoiceKind);
  return useMemo(() => {
    const findAisle = aisleFinder(aisleChoices);
    return [
      ...AISLES.map(({ id, title }) => ({
        title,
        items: lines.filter((line) => !line.isAdded && findAisle(line) === id),
      })),
      { title: 'Already added', items: lines.filter(({ isAdded }) => isAdded) },
    ];
  }, [aisleChoices, lines]);
}
