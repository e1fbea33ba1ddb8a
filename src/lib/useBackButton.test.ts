import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { BackHandler, Platform } from 'react-native';

import { useBackButton } from './useBackButton';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 1],
  [false, 0],
])('with isFocused=%s, adds %i back button listeners', (isFocused, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  renderHook(() => useBackButton(true, jest.fn()));

  expect(addListener).toHaveBeenCalledTimes(expected);
});
