import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createStore } from 'zustand/vanilla';
import { HomeProvider } from '../../src/context/HomeContext';
import { BackupStatusLine } from '../../src/screens/documents/components/BackupStatusLine';

function renderStatusLine() {
  const file = createStore(() => ({ uri: null, isHere: true, isBackedUp: false, progress: null, problem: null }));
  const files = { stateOf: file.getState, watch: (_fileId, listener) => file.subscribe(listener) };
  const onRender = jest.fn();
  render(
    <HomeProvider value={{ files }}>
      <Profiler id="status" onRender={onRender}>
        <BackupStatusLine fileId="passport" />
      </Profiler>
    </HomeProvider>,
  );
  return { file, onRender };
}

test('the status line shows a finished backup', () => {
  const { file } = renderStatusLine();

  act(() => file.setState({ isBackedUp: true }));

  expect(screen.getByText('Backed up · on this phone')).toBeOnTheScreen();
});

test('the status line does not render when the file’s uri is found', () => {
  const { file, onRender } = renderStatusLine();

  act(() => file.setState({ uri: 'file:///passport' }));

  expect(onRender).toHaveBeenCalledTimes(1);
});
