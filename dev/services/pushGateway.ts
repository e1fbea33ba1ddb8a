import axios from 'axios';

import type { Alarm } from '@/api/types';
import { createEmitter } from '@/services/emitter';
import type { PushGateway } from '@/services/types';

const POLL_INTERVAL_MS = 1000;

interface Push {
  id: number;
  alarm: Alarm;
}

function startPolling(apiUrl: string, token: string, onAlarm: (alarm: Alarm) => void): () => void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastId: number | undefined;

  async function pollOutbox(): Promise<void> {
    const response = await axios
      .get<Push[]>(`${apiUrl}/dev/pushes`, {
        params: { after: lastId },
        headers: { Authorization: `Bearer ${token}` },
        signal: controller.signal,
      })
      .catch(() => null);
    if (controller.signal.aborted) return;
    timer = setTimeout(pollOutbox, POLL_INTERVAL_MS);
    if (!response) return;
    // The first response holds the newest push from before the registration.
    const newPushes = lastId === undefined ? [] : response.data;
    lastId = Math.max(lastId ?? 0, ...response.data.map((push) => push.id));
    newPushes.forEach((push) => onAlarm(push.alarm));
  }

  void pollOutbox();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

/** Emits the alarms in the dev server's push outbox. */
export function createOutboxPushGateway(apiUrl: string): PushGateway {
  const alarms = createEmitter<Alarm>();
  let stopPolling: (() => void) | undefined;
  return {
    register(token) {
      stopPolling?.();
      stopPolling = token ? startPolling(apiUrl, token, alarms.emit) : undefined;
    },
    onAlarm: alarms.subscribe,
  };
}
