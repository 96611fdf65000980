// Builds each platform's release bundle and Hermes bytecode into build/, as the native builds do.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevelopmentModules} from './findDevelopmentModules';
import {PROJECT_DIRECTORY} from './paths';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const HERMES_COMPILER = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: string): string {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  execFileSync(
    'react-native',
    [
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${bundleFile}.map`,
    ],
    {stdio: 'inherit'},
  );
  return bundleFile;
}

function rejectDevelopmentModules(bundleFile: string): void {
  const {sources} = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  const developmentModules = findDevelopmentModules(sources);
  if (developmentModules.length > 0) {
    throw new Error(`${bundleFile} contains ${developmentModules.join(', ')}`);
  }
}

function compileBytecode(bundleFile: string): string {
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(
    HERMES_COMPILER,
    [
      '-w',
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-out',
      bytecodeFile,
      bundleFile,
    ],
    {stdio: 'inherit'},
  );
  return bytecodeFile;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const byteCounts = PLATFORMS.map(platform => {
  const bundleFile = buildBundle(platform);
  rejectDevelopmentModules(bundleFile);
  return statSync(compileBytecode(bundleFile)).size;
});
console.log(`bytecode_bytes: ${Math.max(...byteCounts)}`);
