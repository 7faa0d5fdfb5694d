import { memo, type ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Checkbox } from '../../../components/Checkbox';
import { Row } from '../../../components/Row';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { usePorts } from '../../../context/PortsContext';
import { usePeople } from '../../../hooks/usePeople';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { setTicked } from '../edits/items';
import { useItemRemoval } from '../hooks/useItemRemoval';
import { listItemKind, type ListItem } from '../kinds';

interface ItemRowProps {
  /** Stays visible after a deletion, until the list removes the row. */
  listedItem: ListItem;
  highlighted: boolean;
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement {
  const { deleteItem } = useItemRemoval();
  return (
    <SwipeToDelete onDelete={() => deleteItem(props.listedItem.id)}>
      <ItemRowContent {...props} />
    </SwipeToDelete>
  );
});

/** Subscribes to its own record, so that a tick renders neither other rows nor `SwipeToDelete`. */
function ItemRowContent({ listedItem, highlighted }: ItemRowProps): ReactElement {
  const itemId = listedItem.id;
  const records = useRecords();
  const item = useRecord(listItemKind, itemId) ?? listedItem;
  const people = usePeople();
  const { haptics } = usePorts();
  const { open } = useNavigate();

  const tickedBy = item.checkedBy ? people.byId.get(item.checkedBy) : undefined;

  function tick(checked: boolean): void {
    setTicked(records, itemId, checked);
    haptics.tick();
  }

  return (
    <Row
      title={item.text}
      value={item.quantity}
      struck={item.checked}
      highlighted={highlighted}
      aria-label={item.quantity ? `Edit ${item.text}, ${item.quantity}` : `Edit ${item.text}`}
      checkbox={<Checkbox label={item.text} checked={item.checked} onChange={tick} />}
      trailing={tickedBy && <Avatar member={tickedBy} />}
      onPress={() => open({ name: 'ListItemForm', params: { itemId } })}
    />
  );
}
