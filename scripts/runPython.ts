import {spawnSync} from 'node:child_process';
import {findPythonExecutable, SERVER_DIRECTORY} from './paths';

/** Runs the server's Python interpreter in server/. If it fails, this process exits too. */
export function runPython(pythonArguments: string[]): void {
  const {status} = spawnSync(findPythonExecutable(), pythonArguments, {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}
