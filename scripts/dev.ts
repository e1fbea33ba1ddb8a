/** Starts the dev server, and Metro for dev/. Arguments go to `python -m dev`. */
import { spawn } from 'node:child_process';

import { superviseProcesses } from './processes';
import { requirePython, ROOT_DIRECTORY, SERVER_DIRECTORY } from './python';

const pythonPath = requirePython();
const apiPort = process.env.API_PORT ?? '8000';

// Metro gets the terminal's input, for its key commands.
superviseProcesses([
  spawn(pythonPath, ['-m', 'dev', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', 'dev', '--dev-client'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    stdio: 'inherit',
  }),
]);
