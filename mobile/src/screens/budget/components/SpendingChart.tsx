import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { themedStyles, useTheme } from '../../../theme';
import { calculateSpending, type CashFlow } from '../rules/cashFlow';

const CHART_HEIGHT = 96;
const BAR_RADIUS = 3;
const INCOME_LINE_HEIGHT = 2;

const LEGEND = [
  { label: 'Fixed', color: 'outline' },
  { label: 'Variable', color: 'accent' },
  { label: 'Income', color: 'done' },
] as const;

/** Stacked fixed and variable spending for each month of `history`, with a line at that month's income. */
export const SpendingChart = memo(function SpendingChart({
  history,
}: {
  history: readonly CashFlow[];
}): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useFormats();
  const { formatAmount } = useMoneyFormat();
  const spendingAmounts = history.map(calculateSpending).filter((amountMinor) => amountMinor > 0);
  if (spendingAmounts.length === 0) return null;

  const maxMinor = Math.max(...spendingAmounts, ...history.map(({ incomeMinor }) => incomeMinor));
  const averageMinor = Math.round(spendingAmounts.reduce((sum, amount) => sum + amount) / spendingAmounts.length);
  const labelledMonths = history.filter((_, index) => index % 2 === 1).map(({ month }) => month);

  return (
    <Card icon="trending-up" title="Last twelve months">
      <Text variant="caption" tone="muted">
        {`On average you spent ${formatAmount(averageMinor)} a month.`}
      </Text>
      <View style={styles.row}>
        {history.map((cashFlow) => (
          <MonthBar key={cashFlow.month} {...cashFlow} maxMinor={maxMinor} />
        ))}
      </View>
      <View aria-hidden style={[styles.row, styles.axis]}>
        {labelledMonths.map((month) => (
          <Text
            key={month}
            variant="tab"
            tone="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formats.formatShortMonth(month)}
          </Text>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND.map(({ label, color }) => (
          <View key={label} style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
});

const MonthBar = memo(function MonthBar({ maxMinor, ...cashFlow }: CashFlow & { maxMinor: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const formats = useFormats();
  const { formatAmount } = useMoneyFormat();
  const { month, incomeMinor, fixedMinor, variableMinor } = cashFlow;
  const spentMinor = calculateSpending(cashFlow);
  const getHeight = (amountMinor: number): number => (amountMinor / maxMinor) * CHART_HEIGHT;
  const getY = (amountMinor: number): number => CHART_HEIGHT - getHeight(amountMinor);
  const bar = { x: '20%', width: '60%', rx: BAR_RADIUS };

  return (
    <View
      accessible
      role="img"
      aria-label={`${formats.month(month)}: spent ${formatAmount(spentMinor)}, income ${formatAmount(incomeMinor)}`}
      style={styles.column}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Rect y={CHART_HEIGHT - 1} width="100%" height={1} fill={colors.line} />
        <Rect {...bar} y={getY(spentMinor)} height={getHeight(variableMinor)} fill={colors.accent} />
        <Rect {...bar} y={getY(fixedMinor)} height={getHeight(fixedMinor)} fill={colors.outline} />
        {incomeMinor > 0 && <Rect y={getY(incomeMinor)} width="100%" height={INCOME_LINE_HEIGHT} fill={colors.done} />}
      </Svg>
    </View>
  );
});

const useStyles = themedStyles(({ radii, spacing }) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  // Each label is two bars wide. A shift of half a bar centres it under the second.
  axis: { left: `${100 / 24}%`, marginTop: -spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
}));
