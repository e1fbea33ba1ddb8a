import { addServerEventListener } from '@/api/eventStream';

import type { PushGateway } from './types';

/** Delivers the alarms of the event stream, which the app keeps connected while it is in the foreground. */
export function createEventStreamPushGateway(): PushGateway {
  let isRegistered = false;
  return {
    register(token) {
      isRegistered = token !== null;
    },
    onAlarm: (listener) =>
      addServerEventListener('alarm', (alarm) => {
        if (isRegistered) listener(alarm);
      }),
  };
}
