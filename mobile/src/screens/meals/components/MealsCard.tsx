import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TodayCard } from '../../../components/TodayCard';
import { useHasRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import type { Destination } from '../../../navigation/routes';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import { getWeekStart } from '../../../utils/dates';
import { useWeekMeals, type ResolvedMeal } from '../hooks/useWeekMeals';
import { mealSlotKind } from '../kinds';
import { comparePositions, SLOT_LABELS } from '../rules/slots';

export function MealsCard(): ReactElement | null {
  const today = useToday();
  const isInUse = useHasRecords(mealSlotKind);
  const meals = useWeekMeals(getWeekStart(today))
    .filter(({ date }) => date === today)
    .sort(comparePositions);
  if (!isInUse) return null;

  return (
    <TodayCard
      icon="coffee"
      title="Meals"
      linkLabel="Week"
      destination={{ name: 'Meals', params: { date: today } }}
      isEmpty={meals.length === 0}
      emptyMessage="Nothing planned today"
      divided
    >
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
    </TodayCard>
  );
}

function MealRow({ meal }: { meal: ResolvedMeal }): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const { title, recipe } = meal;
  const destination: Destination = recipe
    ? { name: 'Recipe', params: { recipeId: recipe.id, mealSlotId: meal.id } }
    : { name: 'Meals', params: { date: meal.date } };

  return (
    <Row
      title={title}
      aria-label={`${SLOT_LABELS[meal.slot]}: ${title}`}
      leading={
        <Text aria-hidden variant="caption" tone="muted" style={styles.slot}>
          {SLOT_LABELS[meal.slot]}
        </Text>
      }
      onPress={() => open(destination)}
    />
  );
}

const useStyles = themedStyles(({ sizes }) => ({ slot: { minWidth: sizes.target } }));
