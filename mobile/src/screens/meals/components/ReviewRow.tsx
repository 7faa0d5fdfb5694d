import type { ReactElement } from 'react';
import { Checkbox } from '../../../components/Checkbox';
import { Row } from '../../../components/Row';
import type { ListItem } from '../../lists/exports';
import type { ReviewLine } from '../rules/review';

interface ReviewRowProps {
  line: ReviewLine;
  /** The unticked Shopping items with the name of `line`. */
  openItems: readonly ListItem[];
  showsMealTitles: boolean;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ReviewRow({ line, openItems, showsMealTitles, isSelected, onChange }: ReviewRowProps): ReactElement {
  const mealTitles = [...new Set(line.origins.map(({ source }) => source.title))].join(', ');
  const details = [describeOpenItems(openItems), showsMealTitles && mealTitles];
  const label = line.quantity ? `${line.text}, ${line.quantity}` : line.text;

  return (
    <Row
      title={line.text}
      subtitle={details.filter(Boolean).join(' · ')}
      value={line.quantity && openItems.length > 0 ? `+ ${line.quantity}` : line.quantity}
      tone={isSelected ? undefined : 'muted'}
      leading={<Checkbox label={label} checked={isSelected} onChange={onChange} />}
      onPress={() => onChange(!isSelected)}
    />
  );
}

function describeOpenItems(items: readonly ListItem[]): string | null {
  if (items.length === 0) return null;
  const quantities = items.flatMap(({ quantity }) => quantity ?? []).join(' and ');
  return quantities ? `${quantities} on the list` : 'On the list';
}
