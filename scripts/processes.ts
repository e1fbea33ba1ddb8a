import type { ChildProcess } from 'node:child_process';

/** Stops all `children` when one exits or on a signal, and exits with the code of the first to exit. */
export function superviseProcesses(children: ChildProcess[]): void {
  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  for (const child of children) {
    child.on('exit', (code) => {
      process.exitCode ??= code ?? 1;
      stopChildren();
    });
  }
}
