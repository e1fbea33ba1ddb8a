import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

/** The app runs on real timers, so these callbacks fire between test steps. Each gets an `act` scope of its own. */
export function wrapSchedulersInAct(): void {
  const { requestAnimationFrame, setInterval } = globalThis;
  notifyManager.setNotifyFunction((notify) => act(notify));
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: FrameRequestCallback) =>
      requestAnimationFrame((timestamp) => act(() => void callback(timestamp))),
    setInterval: (callback: () => void, intervalMs?: number) =>
      setInterval(() => act(() => void callback()), intervalMs),
  });
}
