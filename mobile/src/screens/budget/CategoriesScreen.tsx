import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { moveCategoryUp } from './edits/categories';
import { useCategories } from './hooks/useCategories';
import type { Category } from './kinds';
import { getCategoryIcon } from './rules/categoryIcons';

const PREVIEW_KEYWORD_COUNT = 3;

export function CategoriesScreen({ route: { params } }: ScreenProps<'Categories'>): ReactElement {
  const records = useRecords();
  const { open } = useNavigate();
  const { categories, otherCategory } = useCategories();

  function renderCategory(category: Category, highlighted: boolean): ReactElement {
    const { id, name, keywords } = category;
    const canMoveUp = category !== categories[0] && category !== otherCategory;
    return (
      <Row
        icon={getCategoryIcon(category)}
        title={name}
        subtitle={
          keywords.slice(0, PREVIEW_KEYWORD_COUNT).join(', ') + (keywords.length > PREVIEW_KEYWORD_COUNT ? '…' : '')
        }
        aria-label={`Edit ${name}`}
        highlighted={highlighted}
        trailing={
          canMoveUp && (
            <IconButton
              icon="arrow-up"
              tone="muted"
              label={`Move ${name} up`}
              onPress={() => moveCategoryUp(records, id)}
            />
          )
        }
        onPress={() => open({ name: 'CategoryForm', params: { categoryId: id } })}
      />
    );
  }

  return (
    <Screen
      title="Categories"
      scroll={false}
      footer={<Button icon="plus" label="New category" onPress={() => open({ name: 'CategoryForm' })} />}
    >
      <ItemList
        items={categories}
        keyOf={({ id }) => id}
        renderItem={renderCategory}
        highlightKey={params?.highlightId}
        header={<Notice message="A shop gets the first category whose keywords match its name." />}
      />
    </Screen>
  );
}
