import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { useAllRecords } from '../../hooks/useRecords';
import { useNavigate } from '../../navigation/useNavigate';
import { ListRow } from './components/ListRow';
import { listKind } from './kinds';
import { inOrder } from './rules/contents';

export function ListsScreen(): ReactElement {
  const lists = useAllRecords(listKind);
  const { open } = useNavigate();

  return (
    <Screen
      title="Lists"
      scroll={false}
      footer={<Button icon="plus" label="New list" onPress={() => open({ name: 'ListForm' })} />}
    >
      <ItemList items={inOrder(lists)} keyOf={({ id }) => id} renderItem={(list) => <ListRow list={list} />} />
    </Screen>
  );
}
