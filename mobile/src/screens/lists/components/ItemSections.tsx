import { memo, useMemo, type ReactElement } from 'react';
import { ItemList } from '../../../components/ItemList';
import { useAisleFinder } from '../hooks/useAisleFinder';
import { useItemRemoval } from '../hooks/useItemRemoval';
import type { List, ListItem } from '../kinds';
import { sectionsOf, TICKED_SECTION } from '../rules/sections';
import { ItemRow } from './ItemRow';

interface ItemSectionsProps {
  list: List;
  items: readonly ListItem[];
  highlightId: string | null;
}

const getItemId = ({ id }: ListItem): string => id;

function renderItem(item: ListItem, highlighted: boolean): ReactElement {
  return <ItemRow listedItem={item} highlighted={highlighted} />;
}

export const ItemSections = memo(function ItemSections({ list, items, highlightId }: ItemSectionsProps): ReactElement {
  const aisleOf = useAisleFinder(list);
  const { clearTickedOn } = useItemRemoval();

  const sections = useMemo(() => {
    const action = { label: 'Clear ticked', onPress: () => clearTickedOn(list.id) };
    return sectionsOf(items, aisleOf).map((each) => (each.key === TICKED_SECTION ? { ...each, action } : each));
  }, [items, aisleOf, clearTickedOn, list.id]);

  return <ItemList sections={sections} keyOf={getItemId} renderItem={renderItem} highlightKey={highlightId} />;
});
