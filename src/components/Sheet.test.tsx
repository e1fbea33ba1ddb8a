import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';
import type { Ref } from 'react';
import { Keyboard } from 'react-native';

import { ThemeProvider } from '@/theme';

import { Sheet } from './Sheet';

const mockModal = { present: jest.fn(), dismiss: jest.fn() };

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModal: ({ ref }: { ref: Ref<unknown> }) => {
    jest.requireActual<typeof import('react')>('react').useImperativeHandle(ref, () => mockModal);
    return null;
  },
}));
beforeEach(() => jest.clearAllMocks());

function createSheet(isOpen: boolean) {
  return (
    <ThemeProvider scheme="dark">
      <Sheet title="Menu" isOpen={isOpen} onClose={jest.fn()} />
    </ThemeProvider>
  );
}

test('dismisses the modal when isOpen becomes false', () => {
  render(createSheet(true));

  screen.rerender(createSheet(false));

  expect(mockModal.dismiss).toHaveBeenCalledTimes(1);
});

test('does not dismiss a modal that the user has already closed', () => {
  render(createSheet(true));
  act(() => screen.UNSAFE_getByType(BottomSheetModal).props.onDismiss());

  screen.rerender(createSheet(false));

  expect(mockModal.dismiss).not.toHaveBeenCalled();
});

test('hides the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(createSheet(true));

  expect(dismissKeyboard).toHaveBeenCalled();
});
