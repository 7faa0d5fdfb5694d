import { act, renderHook } from '@testing-library/react-native';
import { useListHighlight } from '../../src/components/useListHighlight';

jest.useFakeTimers();

function startHighlight() {
  const layout = { y: 9000, height: 60 };
  const list = {
    getLayout: () => layout,
    getWindowSize: () => ({ height: 500 }),
    getFirstItemOffset: () => 0,
    getAbsoluteLastScrollOffset: () => 0,
    scrollToOffset: jest.fn(),
    scrollToIndex: jest.fn(),
  };
  const { result } = renderHook(() => useListHighlight({ current: list }, [{ key: 'milk' }], 'milk'));
  const getOffsets = () => list.scrollToOffset.mock.calls.map(([{ offset }]) => offset);
  return { layout, result, getOffsets };
}

it('scrolls again as soon as a layout moves the entry', () => {
  const { layout, result, getOffsets } = startHighlight();

  layout.y = 3000;
  result.current.correctScroll();

  expect(getOffsets()).toEqual([8800, 2800]);
});

it('does not repeat the scroll after a layout that leaves the entry in position', () => {
  const { result, getOffsets } = startHighlight();

  result.current.correctScroll();

  expect(getOffsets()).toEqual([8800]);
});

it('does not follow the entry after the scroll has ended', () => {
  const { layout, result, getOffsets } = startHighlight();
  act(() => jest.advanceTimersByTime(500));

  layout.y = 3000;
  result.current.correctScroll();

  expect(getOffsets()).toEqual([8800]);
});
