/** Runs the server's tests. Arguments go to pytest. */
import { spawnSync } from 'node:child_process';

import { requirePython, SERVER_DIRECTORY } from './python';

for (const args of [
  ['-m', 'dev.prerequisites'],
  ['-m', 'pytest', '-q', ...(process.argv.length > 2 ? process.argv.slice(2) : ['-n', 'auto'])],
]) {
  const { status } = spawnSync(requirePython(), args, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
