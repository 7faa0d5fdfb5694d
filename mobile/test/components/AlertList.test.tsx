import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { AlertList } from '../../src/navigation/alerts/AlertList';

const SHEET_HEIGHT = 500;
const CONTENT_HEIGHT = 2000;

function renderAlerts(rowCount) {
  const items = Array.from({ length: rowCount }, (_, index) => ({
    key: String(index),
    summary: { title: `Task ${index + 1}`, details: [] },
    defaultIcon: 'bell',
  }));
  render(<AlertList sections={[{ items }]} emptyMessage="Nothing is due." onSelect={jest.fn()} />);
}

function scrollTo(y) {
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: CONTENT_HEIGHT },
      layoutMeasurement: { height: SHEET_HEIGHT },
    },
  });
}

test('a long list renders one page while it is near its top', () => {
  renderAlerts(100);

  scrollTo(100);

  expect(screen.getAllByText(/^Task /)).toHaveLength(30);
});

test('scrolling to the end of each page reaches the last row', () => {
  renderAlerts(70);

  scrollTo(CONTENT_HEIGHT - SHEET_HEIGHT);
  scrollTo(CONTENT_HEIGHT - SHEET_HEIGHT);

  expect(screen.getByText('Task 70')).toBeOnTheScreen();
});
