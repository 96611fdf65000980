// Runs the server's Python interpreter in server/ with this script's arguments.
import {spawnSync} from 'node:child_process';
import {findPythonExecutable, SERVER_DIRECTORY} from './paths';

const {status} = spawnSync(findPythonExecutable(), process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.exit(status ?? 1);
