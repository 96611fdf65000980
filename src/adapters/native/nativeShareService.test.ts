import {copyFile, unlink} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {nativeShareService} from './nativeShareService';

// Neither library publishes a mock.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const FILE_URI = 'file:///documents/pdfs/1.pdf';

it('shares text without treating a dismissal as an error', async () => {
  await nativeShareService.shareText('모집공고');

  expect(Share.open).toHaveBeenCalledWith({
    message: '모집공고',
    failOnCancel: false,
  });
});

it('shares a named copy from the cache directory', async () => {
  await nativeShareService.sharePdf(FILE_URI, 'GH 2027.pdf');

  expect(copyFile).toHaveBeenCalledWith(
    FILE_URI,
    '/cache/shared-pdf/GH 2027.pdf',
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared-pdf/GH%202027.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('deletes the copy of the previous share', async () => {
  await nativeShareService.sharePdf(FILE_URI, 'GH.pdf');

  expect(unlink).toHaveBeenCalledWith('/cache/shared-pdf');
});
