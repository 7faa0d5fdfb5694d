import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionHeading } from '../../../components/SectionHeading';
import { themedStyles } from '../../../theme';
import type { Recipe } from '../kinds';
import { formatRounded, isGroupHeading, scaleIngredient } from '../rules/ingredient';
import { calculateScaleFactor } from '../rules/servings';
import { CookingLine } from './CookingLine';
import { ServingsStepper } from './ServingsStepper';

interface IngredientsCardProps {
  recipe: Recipe;
  servings: number;
  onServingsChange: (servings: number) => void;
}

export function IngredientsCard({ recipe, servings, onServingsChange }: IngredientsCardProps): ReactElement {
  const styles = useStyles();
  const factor = calculateScaleFactor(recipe, servings);
  return (
    <Card icon="shopping-bag" title="Ingredients" divided>
      <View style={styles.stepper}>
        <ServingsStepper recipe={recipe} servings={servings} onChange={onServingsChange} />
      </View>
      {recipe.ingredients.map((line, index) => (
        <IngredientLine key={`${index}/${line}`} line={line} factor={factor} />
      ))}
    </Card>
  );
}

function IngredientLine({ line, factor }: { line: string; factor: number }): ReactElement {
  const styles = useStyles();
  if (isGroupHeading(line)) {
    return (
      <View style={styles.heading}>
        <SectionHeading title={line.replace(/ ?:$/, '')} />
      </View>
    );
  }
  const { quantity, description } = scaleIngredient(line, factor);
  return <CookingLine quantity={quantity && formatRounded(quantity)} text={description} />;
}

const useStyles = themedStyles(({ spacing }) => ({
  stepper: { paddingBottom: spacing.md },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
