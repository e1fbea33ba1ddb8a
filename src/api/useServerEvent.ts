import { useEffect, useEffectEvent } from 'react';

import { addServerEventListener, type ServerEventListener, type ServerEventType } from './eventStream';

export function useServerEvent<Type extends ServerEventType>(type: Type, listener: ServerEventListener<Type>): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => addServerEventListener(type, (payload, deviceId) => handleEvent(payload, deviceId)), [type]);
}
