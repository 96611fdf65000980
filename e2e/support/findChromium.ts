import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell is preferred because it starts no browser window for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  const executable = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executable) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH',
    );
  }
  return executable;
}
