import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useNavigate } from '../../../navigation/useNavigate';
import { counted } from '../../../utils/text';
import { useItemsOn } from '../hooks/useItemsOn';
import type { List } from '../kinds';
import { glimpseOf } from '../rules/contents';

export function ListRow({ list }: { list: List }): ReactElement {
  const { open } = useNavigate();
  const items = useItemsOn(list.id);
  const openCount = items.filter(({ checked }) => !checked).length;

  return (
    <Row
      strong
      icon={list.isDefault ? 'shopping-cart' : 'list'}
      title={list.name}
      subtitle={glimpseOf(items)}
      aria-label={`${list.name}, ${counted(openCount, 'open item')}`}
      trailing={
        <>
          {openCount > 0 && <Badge label={String(openCount)} />}
          <Icon name="chevron-right" tone="muted" />
        </>
      }
      onPress={() => open({ name: 'List', params: { listId: list.id } })}
    />
  );
}
