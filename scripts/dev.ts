// Starts the server's dev entry point, Metro and the browser preview. Arguments go to the server.
import concurrently from 'concurrently';
import {findPythonExecutable, SERVER_DIRECTORY} from './paths';
import {runPython} from './runPython';

// Checked first, so that the message is not lost in the output of the other processes.
runPython(['-m', 'dev.check_database']);

const serverArguments = process.argv.slice(2).join(' ');

const {result} = concurrently(
  [
    {
      name: 'server',
      command: `"${findPythonExecutable()}" -m dev ${serverArguments}`,
      cwd: SERVER_DIRECTORY,
    },
    {name: 'metro', command: 'react-native start --no-interactive'},
    // Vite defers SIGTERM while it bundles dependencies. `exec` lets `killTimeout` reach it.
    {name: 'preview', command: 'exec vite dev/preview'},
  ],
  {killOthersOn: ['failure', 'success'], killTimeout: 10_000, raw: true},
);

// The process that failed has already printed the cause.
result.catch(() => process.exit(1));
