import type {PdfStorage} from '../adapters/PdfStorage';
import type {PdfFile} from '../types/pdf.types';
import {createPersistedStore} from './createPersistedStore';

interface PdfState {
  /** At most one for each announcement. */
  savedPdfs: PdfFile[];
}

export const usePdfStore = createPersistedStore<PdfState>({
  name: 'pdfs',
  version: 1,
  initialState: {savedPdfs: []},
  isValid: ({savedPdfs}) =>
    Array.isArray(savedPdfs) &&
    savedPdfs.every(file => typeof file?.path === 'string'),
});

export function findSavedPdf(
  {savedPdfs}: PdfState,
  announcementId: string,
): PdfFile | undefined {
  return savedPdfs.find(file => file.announcementId === announcementId);
}

/** Replaces the record of an earlier version, but does not delete its file. */
export function markPdfSaved(file: PdfFile): void {
  usePdfStore.setState(({savedPdfs}) => ({
    savedPdfs: [
      ...savedPdfs.filter(
        saved => saved.announcementId !== file.announcementId,
      ),
      file,
    ],
  }));
}

/** Never rejects: `reconcilePdfFiles` repeats a failed deletion. */
export async function deletePdfUnlessSaved(
  storage: PdfStorage,
  path: string,
): Promise<void> {
  if (usePdfStore.getState().savedPdfs.every(file => file.path !== path)) {
    await storage.deleteFile(path).catch(() => {});
  }
}

/**
 * Deletes the files that a killed process left behind, and the records whose file is missing.
 * It must not run during a download.
 */
export async function reconcilePdfFiles(storage: PdfStorage): Promise<void> {
  const paths = await storage.listPaths();
  const {savedPdfs} = usePdfStore.getState();
  const existingPdfs = savedPdfs.filter(file => paths.includes(file.path));
  if (existingPdfs.length < savedPdfs.length) {
    usePdfStore.setState({savedPdfs: existingPdfs});
  }
  await Promise.all(paths.map(path => deletePdfUnlessSaved(storage, path)));
}

/** Rejects if a file cannot be deleted, and keeps that file's record. */
export async function clearSavedPdfs(storage: PdfStorage): Promise<void> {
  try {
    for (const {path} of usePdfStore.getState().savedPdfs) {
      await storage.deleteFile(path);
    }
  } finally {
    await reconcilePdfFiles(storage);
  }
}
