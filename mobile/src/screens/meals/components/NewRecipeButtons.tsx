import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import type { Destination } from '../../../navigation/routes';
import type { SlotPosition } from '../kinds';

interface NewRecipeButtonsProps {
  /** The slot in which the new recipe is planned. */
  position?: SlotPosition;
  onOpen: (destination: Destination) => void;
}

export function NewRecipeButtons({ position, onOpen }: NewRecipeButtonsProps): ReactElement {
  const params = { position };
  return (
    <Columns>
      <Button
        variant="tinted"
        icon="download"
        label="Import"
        onPress={() => onOpen({ name: 'RecipePasteForm', params })}
      />
      <Button
        variant={position ? 'tinted' : 'primary'}
        icon="plus"
        label="New recipe"
        onPress={() => onOpen({ name: 'RecipeForm', params })}
      />
    </Columns>
  );
}
