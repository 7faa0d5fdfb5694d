import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { planRecipe } from '../edits/plan';
import type { MealSlot, Recipe, SlotPosition } from '../kinds';
import { formatPosition } from '../rules/slots';
import { SlotPickerSheet } from './SlotPickerSheet';

export function PlanRecipeButton({ recipe, servings }: { recipe: Recipe; servings: number | null }): ReactElement {
  const records = useRecords();
  const formats = useFormats();
  const today = useToday();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(position: SlotPosition, replacedMeal: MealSlot | undefined): void {
    const onUndo = planRecipe(records, position, recipe, servings);
    showToast(`${replacedMeal ? 'Replaced' : 'Planned'}: ${formatPosition(position, formats)}`, { onUndo });
  }

  return (
    <>
      <Button icon="calendar" label="Plan" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SlotPickerSheet
          title="Plan for"
          initialDate={today}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
