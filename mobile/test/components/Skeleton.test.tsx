import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Skeleton } from '../../src/components/Skeleton';

const Tabs = createBottomTabNavigator();
const navigation = createNavigationContainerRef();

const selectTab = (name) => act(() => navigation.navigate(name));

function readOpacityAfter(delayMs) {
  act(() => jest.advanceTimersByTime(delayMs));
  return getAnimatedStyle(screen.getByLabelText('Loading', { includeHiddenElements: true })).opacity;
}

function isAnimating() {
  const earlierOpacity = readOpacityAfter(200);
  const laterOpacity = readOpacityAfter(200);
  return laterOpacity !== earlierOpacity;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <NavigationContainer ref={navigation}>
      <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false, lazy: false }}>
        <Tabs.Screen name="Initial" component={View} />
        <Tabs.Screen name="Preloaded">{() => <Skeleton />}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
});

afterEach(() => jest.useRealTimers());

it('does not animate on a preloaded screen', () => {
  expect(isAnimating()).toBe(false);
});

it('animates once its screen has the focus', () => {
  selectTab('Preloaded');

  expect(isAnimating()).toBe(true);
});

it('stops animating when its screen loses the focus', () => {
  selectTab('Preloaded');
  selectTab('Initial');

  expect(isAnimating()).toBe(false);
});
