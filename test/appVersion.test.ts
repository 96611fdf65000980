import {readFileSync} from 'node:fs';
import {version} from '../package.json';

it('gives the iOS app the version that Settings shows', () => {
  const project = readFileSync(
    'ios/Jipkkachi.xcodeproj/project.pbxproj',
    'utf8',
  );

  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
