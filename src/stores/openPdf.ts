import {t} from 'i18next';
import type {PdfFile} from '../types/pdf.types';
import {
  classifyPdfError,
  downloadPdf,
  type PdfDownloadOptions,
  type PdfReference,
} from '../utils/detail/downloadPdf';
import {showToast} from '../utils/showToast';
import {
  deletePdfUnlessSaved,
  findSavedPdf,
  markPdfSaved,
  reconcilePdfFiles,
  usePdfStore,
} from './pdf.store';

/** `savedFile` is deleted only after its replacement is complete, and is returned on failure. */
async function replaceSavedPdf(
  savedFile: PdfFile,
  reference: PdfReference,
  options: PdfDownloadOptions,
): Promise<PdfFile> {
  try {
    const file = await downloadPdf(reference, options);
    markPdfSaved(file);
    await deletePdfUnlessSaved(options.storage, savedFile.path);
    return file;
  } catch (error) {
    const failure = classifyPdfError(error);
    if (failure === 'tooLarge' || options.signal.aborted) {
      throw error;
    }
    showToast({message: t(`pdf.failures.${failure}.title`)});
    return savedFile;
  }
}

/** Returns the saved file, or else a download that is not marked as saved. */
export async function openPdf(
  reference: PdfReference,
  options: PdfDownloadOptions & {shouldReplaceSavedFile: boolean},
): Promise<PdfFile> {
  await reconcilePdfFiles(options.storage);
  const savedFile = findSavedPdf(usePdfStore.getState(), reference.id);
  if (!savedFile) {
    return downloadPdf(reference, options);
  }
  return options.shouldReplaceSavedFile
    ? replaceSavedPdf(savedFile, reference, options)
    : savedFile;
}
