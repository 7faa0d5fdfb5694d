import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { Field } from '../../../components/form/Field';
import { useRecord } from '../../../hooks/useRecords';
import { useAisleFinder } from '../hooks/useAisleFinder';
import type { ItemForm } from '../hooks/useItemForm';
import { listKind } from '../kinds';
import { AISLES } from '../rules/aisles';

/** Follows the name as it is typed, until an aisle is chosen. */
export function AisleField({ control }: Pick<ItemForm, 'control'>): ReactElement | null {
  const [text, listId] = useWatch({ control, name: ['text', 'listId'] });
  const { field } = useController({ control, name: 'aisle' });
  const aisleOf = useAisleFinder(useRecord(listKind, listId));
  if (!aisleOf) return null;

  const aisle = field.value ?? aisleOf({ text });
  return (
    <Field label="Aisle" hint="Your choice is remembered for next time.">
      <ChoiceGroup label="Aisle">
        {AISLES.map(({ id, title }) => (
          <Chip key={id} label={title} selected={id === aisle} onPress={() => field.onChange(id)} />
        ))}
      </ChoiceGroup>
    </Field>
  );
}
