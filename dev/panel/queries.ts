import { QueryClient, useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createDevClient } from '../api/client';
import type { Landmark, OutboxMessage, Simulator, SimulatorAction, SimulatorUpdate, TestLogin } from '../api/types';
import { getDevApiUrl } from '../apiUrl';

const POLL_INTERVAL_MS = 1000;

export const devClient = createDevClient(getDevApiUrl());

/** Separate from the app's client, which is persisted and is cleared on sign-out. */
export const panelQueryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always', onSettled: () => panelQueryClient.invalidateQueries() },
  },
});

export function useSimulators(): UseQueryResult<Simulator[]> {
  return useQuery({ queryKey: ['simulators'], queryFn: devClient.listSimulators, refetchInterval: POLL_INTERVAL_MS });
}

export function useOutbox(): UseQueryResult<OutboxMessage[]> {
  return useQuery({ queryKey: ['outbox'], queryFn: () => devClient.listMessages(), refetchInterval: POLL_INTERVAL_MS });
}

export function useTestLogins(): UseQueryResult<TestLogin[]> {
  return useQuery({ queryKey: ['logins'], queryFn: devClient.listLogins });
}

export function useLandmarks(): UseQueryResult<Landmark[]> {
  return useQuery({ queryKey: ['landmarks'], queryFn: devClient.listLandmarks, staleTime: 'static' });
}

export type Control = SimulatorAction | SimulatorUpdate;

export interface ControlProps<Subject extends Simulator = Simulator> {
  simulator: Subject;
  onControl: (control: Control) => void;
}

export function useSimulatorControl(imei: string): UseMutationResult<void, Error, Control> {
  return useMutation({
    mutationFn: (control: Control) =>
      'kind' in control ? devClient.performAction(imei, control) : devClient.updateSimulator(imei, control),
  });
}
