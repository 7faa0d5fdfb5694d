import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ColorField } from '../../../components/form/ColorField';
import type { CardForm } from '../hooks/useCardForm';
import { CARD_COLORS } from '../rules/colors';
import { findProgramme } from '../rules/programmes';

/** Offers the programme's colour and the card's stored colour ahead of the standard palette. */
export function CardColorField({ form: { control, record } }: { form: CardForm }): ReactElement {
  const programme = findProgramme(useWatch({ control, name: 'programme' }));
  const palette: { name: string; value: string }[] = [...CARD_COLORS];
  if (programme) palette.unshift({ name: 'Programme colour', value: programme.color });
  if (record && !palette.some(({ value }) => value === record.color)) {
    palette.unshift({ name: 'Current colour', value: record.color });
  }

  return <ColorField control={control} name="color" label="Colour" palette={palette} />;
}
