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

const getGesture = () => screen.UNSAFE_getByType(GestureDetector).props.gesture;

/** Runs the gesture's worklets. What they schedule on the JavaScript thread waits for `runScheduledCalls`. */
function fireSwipe(distance, finalState = State.END) {
  const translationX = -distance;
  fireGestureHandler(getGesture(), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX },
    { state: finalState, translationX },
  ]);
}

const runScheduledCalls = () => act(() => jest.advanceTimersByTimeAsync(500));

async function swipeLeft(distance, finalState) {
  fireSwipe(distance, finalState);
  await runScheduledCalls();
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

it('does not delete an earlier touched row when the swipe has no touch event in the area', async () => {
  render(createList(['Milk']));
  touchText('Milk');
  await swipeLeft(20);

  await swipeLeft(200);

  expect(onDelete).not.toHaveBeenCalled();
});

it('does not delete a row that was touched while an earlier swipe waited for the JavaScript thread', async () => {
  render(createList(['Milk', 'Tea']));
  touchText('Milk');
  fireSwipe(200);

  touchText('Tea');
  await swipeLeft(20);

  expect(onDelete).not.toHaveBeenCalledWith('Tea');
});

it('deletes the touched item after its view was recycled for another', async () => {
  render(createList(['Milk']));

  touchText('Milk');
  screen.rerender(createList(['Tea']));
  await swipeLeft(200);

  expect(onDelete.mock.calls).toEqual([['Milk']]);
});
