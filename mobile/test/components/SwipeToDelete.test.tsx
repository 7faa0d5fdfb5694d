import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { SwipeArea } from '../../src/components/SwipeArea';
import { SwipeToDelete } from '../../src/components/SwipeToDelete';

jest.useFakeTimers();

const onDelete = jest.fn();
beforeEach(() => onDelete.mockClear());

const createRow = (name, index = 0) => (
  <SwipeToDelete key={index} onDelete={() => onDelete(name)}>
    <Text>{name}</Text>
  </SwipeToDelete>
);

const createList = (names) => (
  <SwipeArea>
    <Text>Heading</Text>
    {names.map(createRow)}
  </SwipeArea>
);

/** Runs the capture phase of a touch, from the root to the element with `text`. */
function touchText(text) {
  const handlers = [];
  for (let element = screen.getByText(text); element; element = element.parent) {
    if (typeof element.type === 'string') handlers.unshift(element.props.onStartShouldSetResponderCapture);
  }
  handlers.forEach((handler) => handler?.());
}

async function swipeLeft(distance, finalState = State.END) {
  const translationX = -distance;
  await act(async () => {
    fireGestureHandler(screen.UNSAFE_getByType(GestureDetector).props.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]);
    await jest.advanceTimersByTimeAsync(500);
  });
}

it('deletes the touched row after a long swipe', async () => {
  render(createList(['Milk', 'Tea']));

  touchText('Tea');
  await swipeLeft(200);

  expect(onDelete.mock.calls).toEqual([['Tea']]);
});

it.each([
  ['a short swipe', 60, State.END],
  ['a cancelled swipe', 200, State.CANCELLED],
])('returns the row to rest after %s', async (_, distance, finalState) => {
  render(createList(['Milk']));

  touchText('Milk');
  await swipeLeft(distance, finalState);

  expect(onDelete).not.toHaveBeenCalled();
  expect(screen.getAllByText('Milk', { includeHiddenElements: true })).toHaveLength(1);
});

it('does not delete an earlier touched row when the swipe starts outside every row', async () => {
  render(createList(['Milk']));

  touchText('Milk');
  touchText('Heading');
  await swipeLeft(200);

  expect(onDelete).not.toHaveBeenCalled();
});

it('deletes the touched item after its view was recycled for another', async () => {
  render(createList(['Milk']));

  touchText('Milk');
  screen.rerender(createList(['Tea']));
  await swipeLeft(200);

  expect(onDelete.mock.calls).toEqual([['Milk']]);
});
