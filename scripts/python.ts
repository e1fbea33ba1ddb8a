import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const INSTALL_COMMAND = 'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

/** Returns the interpreter of server/.venv, or exits with a message if there is none. */
export function requirePython(): string {
  const pythonPath = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
  if (!existsSync(pythonPath)) {
    console.error(`server/.venv is missing. Create it with: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return pythonPath;
}
