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
