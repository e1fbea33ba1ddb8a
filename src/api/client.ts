import { create, type AxiosError } from 'axios';

import { useConnectivityStore } from '@/stores/connectivity';
import { endSession, useSessionStore } from '@/stores/session';

import { ApiError, NETWORK_ERROR_CODE } from './errors';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

/** Every request rejects with an ApiError. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  api.defaults.baseURL = apiUrl;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export async function fetchJson<Body>(path: string, params?: object): Promise<Body> {
  return (await api.get<Body>(path, { params })).data;
}

function toApiError({ response, message }: AxiosError<Partial<Schemas['ErrorRead']> | undefined>): ApiError {
  // A response without a code comes from a proxy or a captive portal, not from the API.
  const code = response?.data?.code ?? (response?.status === 413 ? 'request_entity_too_large' : NETWORK_ERROR_CODE);
  return new ApiError({ message, ...(response?.data?.code && response.data), code }, response?.status);
}

api.interceptors.request.use((config) => {
  config.headers.set(getAuthorizationHeaders());
  return config;
});

api.interceptors.response.use(
  (response) => {
    useConnectivityStore.setState({ isServerReachable: true });
    return response;
  },
  (axiosError: AxiosError<Partial<Schemas['ErrorRead']> | undefined>) => {
    const error = toApiError(axiosError);
    useConnectivityStore.setState({ isServerReachable: ![NETWORK_ERROR_CODE, 'unavailable'].includes(error.code) });
    // A late response to a request of an earlier session must not end the current one.
    const isCurrentSession = axiosError.config?.headers.Authorization === getAuthorizationHeaders().Authorization;
    if (error.code === 'unauthenticated' && isCurrentSession) endSession();
    throw error;
  },
);
