import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useParamsChange } from '../../hooks/useParamsChange';
import { useRecordsWhere } from '../../hooks/useRecords';
import { useSelectedPeriod } from '../../hooks/useSelectedPeriod';
import { useToday } from '../../hooks/useToday';
import { useIsAreaVisible } from '../../navigation/AreasContext';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { getWeekStart, type PlainDate } from '../../utils/dates';
import { NewRecipeButtons } from './components/NewRecipeButtons';
import { RecipeLibrary } from './components/RecipeLibrary';
import { WeekPlanner } from './components/WeekPlanner';
import { mealsByWeek } from './kinds';

const VIEWS = [
  { value: 'week', label: 'Week' },
  { value: 'recipes', label: 'Recipes' },
] as const;

export function MealsScreen({ route: { params } }: ScreenProps<'Meals'>): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const today = useToday();
  const [view, setView] = useState<'week' | 'recipes'>('week');
  const [weekStart, selectWeek] = useSelectedPeriod(getWeekStart(today));
  const [highlightId, setHighlightId] = useState<string>();
  const hasLists = useIsAreaVisible('lists');
  const hasPlannedRecipe = useRecordsWhere(mealsByWeek, weekStart).some(({ recipeId }) => recipeId !== null);

  useParamsChange(params, () => {
    if (!params) return;
    setView('week');
    selectWeek(params.date && getWeekStart(params.date));
    setHighlightId(params.highlightId);
  });

  function handleViewChange(nextView: typeof view): void {
    setView(nextView);
    setHighlightId(undefined);
  }

  function handleWeekChange(date: PlainDate): void {
    selectWeek(getWeekStart(date));
    setHighlightId(undefined);
  }

  const weekFooter = hasLists && hasPlannedRecipe && (
    <Button
      icon="shopping-cart"
      label="Add ingredients to list"
      onPress={() => open({ name: 'IngredientReview', params: { weekStart } })}
    />
  );

  return (
    <Screen title="Meals" scroll={false} footer={view === 'week' ? weekFooter : <NewRecipeButtons onOpen={open} />}>
      <View style={styles.views}>
        <SegmentedControl label="View" options={VIEWS} value={view} onChange={handleViewChange} />
      </View>
      {view === 'week' ? (
        <WeekPlanner weekStart={weekStart} highlightId={highlightId} onWeekChange={handleWeekChange} />
      ) : (
        <RecipeLibrary />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  views: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
