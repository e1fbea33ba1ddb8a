import type { PropsWithChildren, Ref } from 'react';

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-network', () => ({ useNetworkState: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
}));
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useState } = jest.requireActual<typeof import('react')>('react');
  // The library's own mock shows a sheet's content whether or not it is open.
  function FakeBottomSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
    const [isOpen, setIsOpen] = useState(false);
    useImperativeHandle(ref, () => ({ present: () => setIsOpen(true), dismiss: () => setIsOpen(false) }));
    return isOpen ? children : null;
  }
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    __esModule: true,
    BottomSheetModal: FakeBottomSheetModal,
  };
});
