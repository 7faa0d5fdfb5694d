import { useEffect, useRef, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useHighlightRequest, type HighlightRequest, type RowHighlighter } from '../../hooks/useHighlightRequest';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useRecord } from '../../hooks/useRecords';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { ItemSections } from './components/ItemSections';
import { ListMenu } from './components/ListMenu';
import { ListProgress } from './components/ListProgress';
import { QuickAdd } from './components/QuickAdd';
import { useItemsAfterFrame } from './hooks/useItemsOn';
import { useSettledItems } from './hooks/useSettledItems';
import { listKind, type List } from './kinds';

export function ListScreen({ route: { params } }: ScreenProps<'List'>): ReactElement {
  const list = useRecord(listKind, params.listId);
  const { back } = useNavigate();
  if (list) return <OpenList key={list.id} list={list} params={params} />;

  return <DeletedRecordScreen title="Lists" noun="list" action={{ label: 'See all lists', onPress: back }} />;
}

/** Does not subscribe to the items, so that an edit renders neither the header nor the field. */
function OpenList({ list, params }: { list: List; params: Routes['List'] }): ReactElement {
  const field = useRef<TextInput>(null);
  const contents = useRef<RowHighlighter>(null);
  useKeepAwake();

  // Every visit brings new parameters, also one that returns to this screen.
  useEffect(() => {
    if (params.startTyping) field.current?.focus();
  }, [params]);

  return (
    <Screen
      title={list.name}
      scroll={false}
      actions={<ListMenu list={list} />}
      footer={<QuickAdd params={params} field={field} onAdded={(itemId) => contents.current?.highlightRow(itemId)} />}
    >
      <ListContents ref={contents} list={list} highlightRequest={params} onStartTyping={() => field.current?.focus()} />
    </Screen>
  );
}

interface ListContentsProps {
  list: List;
  highlightRequest: HighlightRequest;
  onStartTyping: () => void;
  ref: Ref<RowHighlighter>;
}

function ListContents({ list, highlightRequest, onStartTyping, ref }: ListContentsProps): ReactElement {
  // A tap's own frame renders only the ticked row or the cleared field. The count and the layout follow.
  const items = useItemsAfterFrame(list.id);
  const highlight = useHighlightRequest(highlightRequest, ref);
  const settledItems = useSettledItems(items, highlight);

  return (
    <>
      <ListProgress list={list} items={items} />
      {items.length > 0 ? (
        <ItemSections list={list} items={settledItems} highlightId={highlight.highlightId ?? null} />
      ) : (
        <EmptyState
          icon={list.isDefault ? 'shopping-cart' : 'list'}
          message={list.isDefault ? 'Nothing to buy. Try “2 l milk”.' : 'Nothing on this list yet.'}
          action={{ label: 'Add an item', variant: 'tinted', icon: 'plus', onPress: onStartTyping }}
        />
      )}
    </>
  );
}
