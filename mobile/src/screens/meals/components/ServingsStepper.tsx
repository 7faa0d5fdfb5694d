import type { ReactElement } from 'react';
import { Stepper } from '../../../components/Stepper';
import { MAX_SERVINGS, type Recipe } from '../kinds';
import { formatServings, getBaseServings } from '../rules/servings';

interface ServingsStepperProps {
  recipe: Recipe;
  /** Null means the recipe's own servings. */
  servings: number | null;
  onChange: (servings: number) => void;
}

export function ServingsStepper({ recipe, servings, onChange }: ServingsStepperProps): ReactElement {
  return (
    <Stepper
      label="Servings"
      value={servings ?? getBaseServings(recipe)}
      min={1}
      max={MAX_SERVINGS}
      format={(value) => formatServings(recipe, value)}
      onChange={onChange}
    />
  );
}
