import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useAreas } from '../../../navigation/AreasContext';
import { counted } from '../../../utils/text';
import type { RestorePlan } from '../importing/plan';

/** The kinds that users would count, by kind name. The others are bookkeeping, and are restored all the same. */
const NOUNS: Partial<Record<string, string>> = {
  list: 'list',
  listItem: 'item',
  event: 'event',
  task: 'task',
  expense: 'expense',
  fixedCost: 'fixed cost',
  income: 'income',
  recipe: 'recipe',
  mealSlot: 'meal',
  specialDay: 'day',
  plant: 'plant',
  document: 'document',
  loyaltyCard: 'card',
};

export function RestoreContents({ plan: { countsByKindName, fileCount } }: { plan: RestorePlan }): ReactElement {
  function describeKind(kindName: string): string[] {
    const [noun, count] = [NOUNS[kindName], countsByKindName.get(kindName)];
    return noun && count ? [counted(count, noun)] : [];
  }

  return (
    <Card icon="plus-circle" title="In this export" divided>
      {useAreas().map(({ id, icon, title, kinds }) => {
        const counts = kinds.flatMap(({ name }) => describeKind(name));
        return counts.length > 0 && <Row key={id} icon={icon} title={title} value={counts.join(', ')} />;
      })}
      <Row icon="paperclip" title="Files and photos" value={counted(fileCount, 'file')} />
    </Card>
  );
}
