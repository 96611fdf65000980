import path from 'node:path';
import {PROJECT_DIRECTORY} from './paths';

const DEVELOPMENT_PATH = /^(dev|test)\/|node_modules\/react-native-web\//;

/** Returns the project-relative paths in `modulePaths` that a release must not contain. */
export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths
    .map(modulePath => path.relative(PROJECT_DIRECTORY, modulePath))
    .filter(relativePath => DEVELOPMENT_PATH.test(relativePath));
}
