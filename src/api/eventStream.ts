import type { Alarm, Command, DeviceStatus, Message, Position } from './types';

interface EventPayloads {
  position: Position;
  device: DeviceStatus;
  alarm: Alarm;
  command: Command;
  message: Message;
}

export type ServerEventType = keyof EventPayloads;
export type ServerEventListener<Type extends ServerEventType> = (
  payload: EventPayloads[Type],
  deviceId: string,
) => void;

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const listeners: { [Type in ServerEventType]: Set<ServerEventListener<Type>> } = {
  position: new Set(),
  device: new Set(),
  alarm: new Set(),
  command: new Set(),
  message: new Set(),
};

/** Returns the function that removes `listener`. */
export function addServerEventListener<Type extends ServerEventType>(
  type: Type,
  listener: ServerEventListener<Type>,
): () => void {
  listeners[type].add(listener);
  return () => void listeners[type].delete(listener);
}

export function dispatchServerEvent<Type extends ServerEventType>(event: {
  type: Type;
  deviceId: string;
  payload: EventPayloads[Type];
}): void {
  listeners[event.type].forEach((listener) => listener(event.payload, event.deviceId));
}

/** Opens the WebSocket route `path`, whose first message is the session token. */
export function openAuthenticatedSocket(apiUrl: string, path: string, token: string): WebSocket {
  const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}${path}`);
  socket.addEventListener('open', () => socket.send(JSON.stringify({ token })));
  return socket;
}

/** Keeps the event stream connected until the returned function is called. */
export function connectEventStream(apiUrl: string, token: string): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = openAuthenticatedSocket(apiUrl, '/events', token);
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      const event = JSON.parse(data);
      // An installed app can be older than the server, and an uncaught error ends a release build.
      if (event.type in listeners) dispatchServerEvent(event);
    };
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
