import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.hasNetwork && state.isServerReachable);
}
