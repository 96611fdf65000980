import {formatFileSize} from './formatFileSize';

it.each([
  [0, '0\u00a0MB'],
  [1, '1\u00a0KB'],
  [255_341, '250\u00a0KB'],
  [1_759_994, '1.7\u00a0MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
