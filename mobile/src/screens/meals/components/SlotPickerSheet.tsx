import { useState, type ReactElement } from 'react';
import { Sheet } from '../../../components/Sheet';
import { getWeekStart, type PlainDate } from '../../../utils/dates';
import type { MealSlot, SlotPosition } from '../kinds';
import { WeekGrid } from './WeekGrid';
import { WeekSwitcher } from './WeekSwitcher';

interface SlotPickerSheetProps {
  title: string;
  initialDate: PlainDate;
  onSelect: (position: SlotPosition, meal: MealSlot | undefined) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function SlotPickerSheet({ title, initialDate, onSelect, onClose }: SlotPickerSheetProps): ReactElement {
  const [weekStart, setWeekStart] = useState(getWeekStart(initialDate));

  function handleSelect(position: SlotPosition, meal: MealSlot | undefined): void {
    onClose();
    onSelect(position, meal);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <WeekSwitcher weekStart={weekStart} onWeekChange={setWeekStart} />
      <WeekGrid weekStart={weekStart} onSelect={handleSelect} />
    </Sheet>
  );
}
