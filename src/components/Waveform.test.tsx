import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';

import { Waveform } from './Waveform';

const HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('moves its progress without a React render', () => {
  const progress = makeMutable(0);
  const handleRender = jest.fn();
  render(
    <Profiler id="waveform" onRender={handleRender}>
      <Waveform levels={[0.5, 1]} progress={progress} />
    </Profiler>,
  );
  fireEvent(screen.getByTestId('waveform', HIDDEN), 'layout', { nativeEvent: { layout: { width: 200 } } });
  handleRender.mockClear();

  act(() => {
    progress.set(0.75);
    jest.advanceTimersByTime(100);
  });

  expect(getAnimatedStyle(screen.getByTestId('waveform-progress', HIDDEN)).transform).toEqual([{ translateX: -50 }]);
  expect(handleRender).not.toHaveBeenCalled();
});
