import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { addMonths, type PlainMonth } from '../../../utils/dates';
import { MonthPickerSheet } from './MonthPickerSheet';

interface MonthSwitcherProps {
  month: PlainMonth;
  onChange: (month: PlainMonth) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.switcher}>
      <PeriodSwitcher
        title={formats.month(month)}
        unit="month"
        onPrevious={() => onChange(addMonths(month, -1))}
        onNext={() => onChange(addMonths(month, 1))}
        onTitlePress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          title="Go to month"
          value={month}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  switcher: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));
