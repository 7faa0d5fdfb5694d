import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Columns } from '../../../components/Columns';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { Sheet } from '../../../components/Sheet';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import { addMonths, getMonth, getYear, type PlainMonth } from '../../../utils/dates';

interface MonthPickerSheetProps {
  title: string;
  value: PlainMonth | null;
  onChange: (month: PlainMonth) => void;
  /** Also called on a selection. */
  onClose: () => void;
}

const MONTH_INDEX_ROWS = [
  [0, 1, 2],
  [3, 4, 5],
  [6, 7, 8],
  [9, 10, 11],
];

export function MonthPickerSheet({ title, value, onChange, onClose }: MonthPickerSheetProps): ReactElement {
  const formats = useFormats();
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(getYear(value ?? currentMonth));

  function selectMonth(month: PlainMonth): void {
    onClose();
    onChange(month);
  }

  function renderMonth(monthIndex: number): ReactElement {
    const month = addMonths(`${year}-01`, monthIndex);
    return (
      <Chip
        key={month}
        label={formats.formatMonthName(month)}
        selected={month === value}
        onPress={() => selectMonth(month)}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <PeriodSwitcher
        title={String(year)}
        unit="year"
        onPrevious={() => setYear(year - 1)}
        onNext={() => setYear(year + 1)}
      />
      <View role="radiogroup" aria-label="Month">
        {MONTH_INDEX_ROWS.map((monthIndexes, rowIndex) => (
          <Columns key={rowIndex}>{monthIndexes.map(renderMonth)}</Columns>
        ))}
      </View>
      <Button variant="plain" label="This month" onPress={() => selectMonth(currentMonth)} />
    </Sheet>
  );
}
