import path from 'node:path';
import {findDevelopmentModules} from './findDevelopmentModules';
import {PROJECT_DIRECTORY} from './paths';

it.each([
  'dev/FakePushService.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports %s', relativePath => {
  expect(
    findDevelopmentModules([path.join(PROJECT_DIRECTORY, relativePath)]),
  ).toEqual([relativePath]);
});

it.each(['src/App.tsx', 'node_modules/react-native/src/private/dev/menu.js'])(
  'accepts %s',
  relativePath => {
    expect(
      findDevelopmentModules([path.join(PROJECT_DIRECTORY, relativePath)]),
    ).toEqual([]);
  },
);
