import type { AudioRecorder } from '../types';

type RecordingSession = Pick<AudioRecorder, 'stop' | 'cancel'>;

/**
 * Returns a recorder whose calls run one after another, so that a finger that lifts while the microphone is still
 * opening cannot leave it open.
 */
export function serializeRecorder(
  startSession: (onLevel: (level: number) => void) => Promise<RecordingSession>,
): AudioRecorder {
  let session: RecordingSession | undefined;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: (active?: RecordingSession) => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(() => {
      const active = session;
      session = undefined;
      return operation(active);
    });
    lastOperation = result.catch(() => undefined);
    return result;
  }

  return {
    start: (onLevel) =>
      enqueueOperation(async (active) => {
        await active?.cancel();
        session = await startSession(onLevel);
      }),
    stop: () =>
      enqueueOperation(async (active) => {
        if (!active) throw new Error('stop was called with no active recording');
        return active.stop();
      }),
    cancel: () => enqueueOperation(async (active) => active?.cancel()),
  };
}
