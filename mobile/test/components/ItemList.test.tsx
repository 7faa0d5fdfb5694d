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
