import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ItemList } from '../../src/components/ItemList';

jest.useFakeTimers();

const createList = (items) => <ItemList items={items} keyOf={String} renderItem={(item) => <Text>{item}</Text>} />;

function getCellLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it.each([
  ['has moved', ['Tea']],
  ['was removed', ['Milk']],
])('accepts a late layout event of a row that %s when the list became shorter', (_, remainingItems) => {
  render(createList(['Milk', 'Bread', 'Tea']));
  const onLayout = getCellLayoutHandler('Tea');

  screen.rerender(createList(remainingItems));

  expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 58 } } }))).not.toThrow();
});

it('calls renderItem once for each row while the list loads', () => {
  const items = ['Milk', 'Bread', 'Tea'];
  const renderItem = jest.fn((item) => <Text>{item}</Text>);

  render(<ItemList items={items} keyOf={String} renderItem={renderItem} />);
  act(() => jest.runAllTimers());

  expect(renderItem.mock.calls.map(([item]) => item)).toEqual(items);
});

describe('a list of objects', () => {
  const [milk, bread, tea] = ['Milk', 'Bread', 'Tea'].map((name) => ({ name }));
  const renderItem = jest.fn(({ name }) => <Text>{name}</Text>);
  const createObjectList = (props) => <ItemList keyOf={({ name }) => name} renderItem={renderItem} {...props} />;

  function loadList(items) {
    render(createObjectList({ items }));
    act(() => jest.runAllTimers());
    renderItem.mockClear();
  }

  it('calls renderItem only for an added item', () => {
    loadList([milk, bread]);

    screen.rerender(createObjectList({ items: [milk, bread, tea] }));

    expect(renderItem.mock.calls).toEqual([[tea, false]]);
  });

  it('calls renderItem only for the highlighted item when its highlight starts and ends', () => {
    const items = [milk, bread, tea];
    loadList(items);

    screen.rerender(createObjectList({ items, highlightKey: 'Bread' }));
    act(() => jest.runAllTimers());

    expect(renderItem.mock.calls).toEqual([
      [bread, true],
      [bread, false],
    ]);
  });
});
