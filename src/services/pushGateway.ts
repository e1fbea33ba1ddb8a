import { addServerEventListener } from '@/api/eventStream';

import type { PushGateway } from './types';

/** Delivers the alarms of the event stream, which stays connected until the system suspends the app. */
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
