import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useScreenFocusEffect } from '../../src/hooks/useIsScreenFocused';
import { useValueInFrontAfterFrame } from '../../src/hooks/useValueInFront';

const Tabs = createBottomTabNavigator();
const navigation = createNavigationContainerRef();

/** Calls `useHook` in the focused tab `First`, and returns a mock that receives the result of each render. */
function renderHookInTab(useHook) {
  const onRender = jest.fn();
  const Page = memo(function Page() {
    onRender(useHook());
    return null;
  });
  render(
    <NavigationContainer ref={navigation}>
      <Tabs.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="First">{() => <Page />}</Tabs.Screen>
        <Tabs.Screen name="Second" component={View} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  return onRender;
}

const selectTab = (name) => act(() => navigation.navigate(name));
const advanceFrame = () => act(() => jest.advanceTimersByTime(17));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useValueInFrontAfterFrame', () => {
  let store, onRender;

  beforeEach(() => {
    store = createStore(() => 'initial');
    onRender = renderHookInTab(function useValue() {
      return useValueInFrontAfterFrame(store.subscribe, store.getState);
    });
  });

  it('does not render in the frame of a change', () => {
    act(() => store.setState('changed'));

    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it('renders a change in the next frame', () => {
    act(() => store.setState('changed'));
    advanceFrame();

    expect(onRender).toHaveBeenLastCalledWith('changed');
  });

  it('ignores a change while unfocused', () => {
    selectTab('Second');
    act(() => store.setState('changed'));
    advanceFrame();

    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it('renders an ignored change on focus, without waiting for a frame', () => {
    selectTab('Second');
    act(() => store.setState('changed'));
    selectTab('First');

    expect(onRender).toHaveBeenLastCalledWith('changed');
  });

  it('does not render on focus if nothing has changed', () => {
    selectTab('Second');
    selectTab('First');

    expect(onRender).toHaveBeenCalledTimes(1);
  });
});

describe('useScreenFocusEffect', () => {
  let calls, onRender;

  function startEffect() {
    calls.push('start');
    return () => calls.push('clean up');
  }

  beforeEach(() => {
    calls = [];
    onRender = renderHookInTab(function useLoggedEffect() {
      useScreenFocusEffect(startEffect);
    });
    selectTab('Second');
    selectTab('First');
  });

  it('cleans up on blur and starts again on focus', () => {
    expect(calls).toEqual(['start', 'clean up', 'start']);
  });

  it('does not render on blur or focus', () => {
    expect(onRender).toHaveBeenCalledTimes(1);
  });
});
