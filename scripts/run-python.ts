/** Runs the server's Python with the given arguments, in server/. */
import { spawn } from 'node:child_process';

import { superviseProcesses } from './processes';
import { requirePython, SERVER_DIRECTORY } from './python';

superviseProcesses([spawn(requirePython(), process.argv.slice(2), { cwd: SERVER_DIRECTORY, stdio: 'inherit' })]);
