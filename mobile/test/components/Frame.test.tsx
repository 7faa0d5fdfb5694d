import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Frame } from '../../src/components/Frame';
import { OverlayProvider } from '../../src/components/OverlayProvider';
import { Sheet } from '../../src/components/Sheet';
import { ScreenCoveredContext } from '../../src/hooks/useIsScreenFocused';
import { spacing } from '../../src/theme/measures';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 5, right: 7 };
const TAB_BAR_HEIGHT = 90;
const KEYBOARD_HEIGHT = 300;

const frame = (
  <Frame footer={<Text>Footer</Text>}>
    <Text>Body</Text>
  </Frame>
);
const frameAboveTabs = <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>{frame}</BottomTabBarHeightContext>;
const sheet = (
  <Sheet title="Sheet" onClose={jest.fn()} footer={<Text>Footer</Text>}>
    <Text>Body</Text>
  </Sheet>
);

function listHostAncestors(text) {
  const ancestors = [];
  for (let node = screen.getByText(text); node; node = node.parent) {
    if (typeof node.type === 'string') ancestors.push(node);
  }
  return ancestors;
}

/** Jest has no layout engine, so the distance from an edge is the sum of the ancestors' paddings. */
function sumPadding(text, side) {
  const paddings = listHostAncestors(text).map(({ props }) => StyleSheet.flatten(props.style)?.[`padding${side}`]);
  return paddings.reduce((sum, padding = 0) => sum + padding, 0);
}

async function renderWithHeight(element, height) {
  render(
    <SafeAreaProvider initialMetrics={{ frame: WINDOW, insets: INSETS }}>
      <OverlayProvider>{element}</OverlayProvider>
    </SafeAreaProvider>,
  );
  const event = { persist() {}, nativeEvent: { layout: { ...WINDOW, height } } };
  for (const { props } of listHostAncestors('Footer')) await act(async () => props.onLayout?.(event));
}

function emitKeyboardEvent(transition: 'Show' | 'Hide') {
  const eventName = Platform.OS === 'ios' ? `keyboardWill${transition}` : `keyboardDid${transition}`;
  const endCoordinates = { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

describe('safe areas', () => {
  test.each([
    ['Top', INSETS.top],
    ['Left', INSETS.left],
    ['Right', INSETS.right],
    ['Bottom', INSETS.bottom],
  ])('padding%s of a full-screen frame is the inset', async (side, expected) => {
    await renderWithHeight(frame, WINDOW.height);
    expect(sumPadding('Body', side)).toBe(expected);
  });

  test('a frame above the tab bar leaves the bottom inset to the bar', async () => {
    await renderWithHeight(frameAboveTabs, WINDOW.height - TAB_BAR_HEIGHT);
    expect(sumPadding('Body', 'Bottom')).toBe(0);
  });

  test('a modal that starts below the status bar has no top inset', async () => {
    await renderWithHeight(frame, WINDOW.height - 57);
    expect(sumPadding('Body', 'Top')).toBe(0);
  });

  test("a sheet's footer is above the home bar", async () => {
    await renderWithHeight(sheet, WINDOW.height);
    expect(sumPadding('Footer', 'Bottom')).toBe(INSETS.bottom + spacing.lg);
  });
});

describe('keyboard avoidance', () => {
  test.each([
    ['a full-screen frame', frame, WINDOW.height, KEYBOARD_HEIGHT + spacing.md],
    ['a modal below the status bar', frame, WINDOW.height - 57, KEYBOARD_HEIGHT + spacing.md],
    ['a page', frameAboveTabs, WINDOW.height - TAB_BAR_HEIGHT, KEYBOARD_HEIGHT - TAB_BAR_HEIGHT + spacing.md],
    ['a sheet', sheet, WINDOW.height, KEYBOARD_HEIGHT + spacing.lg],
  ])('the footer of %s moves to just above the keyboard', async (_name, element, height, expected) => {
    await renderWithHeight(element, height);
    await emitKeyboardEvent('Show');
    expect(sumPadding('Footer', 'Bottom')).toBe(expected);
  });

  test('a covered screen ignores the keyboard', async () => {
    await renderWithHeight(<ScreenCoveredContext value>{frame}</ScreenCoveredContext>, WINDOW.height);
    await emitKeyboardEvent('Show');
    expect(sumPadding('Footer', 'Bottom')).toBe(INSETS.bottom + spacing.md);
  });

  test('the footer returns to the home bar when the keyboard closes', async () => {
    await renderWithHeight(frame, WINDOW.height);
    await emitKeyboardEvent('Show');
    await emitKeyboardEvent('Hide');
    expect(sumPadding('Footer', 'Bottom')).toBe(INSETS.bottom + spacing.md);
  });
});
