import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ItemList } from '../../../components/ItemList';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';
import { useRecords, useRecordsWhere } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { addDays, getWeekStart, listDates } from '../../../utils/dates';
import { copyPreviousWeek, swapMeals } from '../edits/plan';
import { mealsByWeek, type MealSlot, type SlotPosition } from '../kinds';
import { isSamePosition } from '../rules/slots';
import { MealPickerSheet } from './MealPickerSheet';
import { MealSheet } from './MealSheet';
import { SlotPickerSheet } from './SlotPickerSheet';
import { DayRow } from './WeekGrid';
import { WeekSwitcher, type WeekSwitcherProps } from './WeekSwitcher';

interface OpenSheet {
  type: 'choose' | 'details' | 'move';
  position: SlotPosition;
}

interface WeekPlannerProps extends WeekSwitcherProps {
  highlightId?: string;
}

export function WeekPlanner({ weekStart, highlightId, onWeekChange }: WeekPlannerProps): ReactElement {
  const records = useRecords();
  const showToast = useToast();
  const currentWeekStart = getWeekStart(useToday());
  const meals = useRecordsWhere(mealsByWeek, weekStart);
  const hasPreviousMeals = useRecordsWhere(mealsByWeek, addDays(weekStart, -7)).length > 0;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const selectedMeal = sheet && meals.find((meal) => isSamePosition(meal, sheet.position));
  const closeSheet = (): void => setSheet(null);

  // The partner has cleared or moved the meal whose sheet is open.
  if (sheet && sheet.type !== 'choose' && !selectedMeal) closeSheet();

  function handleCopy(): void {
    showToast('Previous week copied', { onUndo: copyPreviousWeek(records, weekStart) });
  }

  function handleMove(target: SlotPosition, targetMeal: MealSlot | undefined): void {
    if (!selectedMeal || isSamePosition(selectedMeal, target)) return;
    showToast(targetMeal ? 'Meals swapped' : 'Meal moved', { onUndo: swapMeals(records, selectedMeal, target) });
  }

  return (
    <>
      <ItemList
        items={listDates(weekStart, 7)}
        keyOf={(date) => date}
        highlightKey={meals.find(({ id }) => id === highlightId)?.date}
        header={
          <>
            <WeekSwitcher weekStart={weekStart} onWeekChange={onWeekChange} />
            {meals.length === 0 && (
              <Notice
                icon="coffee"
                message="Tap a lunch or dinner to plan it."
                action={hasPreviousMeals ? { label: 'Copy previous week', onPress: handleCopy } : undefined}
              />
            )}
          </>
        }
        renderItem={(date, isHighlighted) => (
          <DayRow
            date={date}
            highlightId={isHighlighted ? highlightId : undefined}
            onSelect={(position, meal) => setSheet({ type: meal ? 'details' : 'choose', position })}
          />
        )}
        footer={
          weekStart === currentWeekStart ? null : (
            <Button variant="plain" label="Back to this week" onPress={() => onWeekChange(currentWeekStart)} />
          )
        }
      />
      {sheet?.type === 'choose' && (
        <MealPickerSheet position={sheet.position} isReplacing={Boolean(selectedMeal)} onClose={closeSheet} />
      )}
      {sheet?.type === 'details' && selectedMeal && (
        <MealSheet
          meal={selectedMeal}
          onMove={() => setSheet({ ...sheet, type: 'move' })}
          onReplace={() => setSheet({ ...sheet, type: 'choose' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'move' && (
        <SlotPickerSheet title="Move to" initialDate={weekStart} onSelect={handleMove} onClose={closeSheet} />
      )}
    </>
  );
}
