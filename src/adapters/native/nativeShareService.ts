import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareService} from '../ShareService';

// react-native-share's Android FileProvider serves the cache directory, not the documents directory.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared-pdf`;

/** The copy remains until the next share, because the recipient reads it after the sheet closes. */
async function copyForSharing(
  fileUri: string,
  fileName: string,
): Promise<string> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
  await mkdir(SHARE_DIRECTORY);
  const copyPath = `${SHARE_DIRECTORY}/${fileName}`;
  await copyFile(fileUri, copyPath);
  return encodeURI(`file://${copyPath}`);
}

export const nativeShareService: ShareService = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },

  async sharePdf(fileUri, fileName) {
    await Share.open({
      url: await copyForSharing(fileUri, fileName),
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
