// A desktop browser has no share sheet, so text is shown in a toast and a file is downloaded.
import type {ShareService} from '../../src/adapters/ShareService';
import {showToast} from '../../src/utils/showToast';
import {readPreviewFile} from './previewPdfStorage';

export const previewShareService: ShareService = {
  async shareText(text) {
    showToast({message: text});
  },

  async sharePdf(fileUri, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readPreviewFile(fileUri));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
