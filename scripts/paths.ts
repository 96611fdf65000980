import {existsSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock';

/** Returns the server's Python interpreter, or exits with the command that installs it. */
export function findPythonExecutable(): string {
  const executable = path.join(SERVER_DIRECTORY, '.venv/bin/python');
  if (!existsSync(executable)) {
    console.error(`server/.venv is missing. Run: ${INSTALL_COMMAND}`);
    process.exit(1);
  }
  return executable;
}
