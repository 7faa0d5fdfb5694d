import { useMemo, useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ItemList } from '../../../components/ItemList';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import type { IconName } from '../../../theme/icons';

interface EntriesCardProps<Item> {
  icon: IconName;
  title: string;
  items: readonly Item[];
  describeItem: (item: Item) => { title: string; subtitle?: string };
}

const PREVIEW_ROW_COUNT = 4;

/** Shows the first rows of `items`, and all of them in a sheet. Renders nothing if there are none. */
export function EntriesCard<Item>({ icon, title, items, describeItem }: EntriesCardProps<Item>): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rows = useMemo(() => items.map((item, index) => ({ item, key: String(index) })), [items]);
  if (rows.length === 0) return null;

  const heading = `${title} · ${rows.length}`;
  const link = rows.length > PREVIEW_ROW_COUNT ? { label: 'Show all', onPress: () => setIsSheetOpen(true) } : undefined;
  return (
    <>
      <Card icon={icon} title={heading} link={link} divided>
        {rows.slice(0, PREVIEW_ROW_COUNT).map(({ item, key }) => (
          <Row key={key} {...describeItem(item)} />
        ))}
      </Card>
      {isSheetOpen && (
        <Sheet title={heading} scroll={false} onClose={() => setIsSheetOpen(false)}>
          <ItemList items={rows} keyOf={({ key }) => key} renderItem={({ item }) => <Row {...describeItem(item)} />} />
        </Sheet>
      )}
    </>
  );
}
