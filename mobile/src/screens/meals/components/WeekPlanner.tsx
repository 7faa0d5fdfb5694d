import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ItemList } from '../../../components/ItemList';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';
import { useRecords, useRecordsWhere } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { addDays, getWeekdayIndex, getWeekStart, listDates, type PlainDate } from '../../../utils/dates';
import { copyPreviousWeek, swapMeals } from '../edits/plan';
import { useWeekMeals } from '../hooks/useWeekMeals';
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

/** The same in every week, so that changing week updates the rows without moving them. */
function getWeekdayKey(date: PlainDate): string {
  return String(getWeekdayIndex(date));
}

export function WeekPlanner({ weekStart, highlightId, onWeekChange }: WeekPlannerProps): ReactElement {
  const records = useRecords();
  const showToast = useToast();
  const today = useToday();
  const currentWeekStart = getWeekStart(today);
  const meals = useWeekMeals(weekStart);
  const hasPreviousMeals = useRecordsWhere(mealsByWeek, addDays(weekStart, -7)).length > 0;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const selectedMeal = sheet && meals.find((meal) => isSamePosition(meal, sheet.position));
  const highlightedMeal = meals.find(({ id }) => id === highlightId);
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
        keyOf={getWeekdayKey}
        highlightKey={highlightedMeal && getWeekdayKey(highlightedMeal.date)}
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
            isToday={date === today}
            meals={meals}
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
