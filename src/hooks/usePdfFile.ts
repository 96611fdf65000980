import {useCallback, useEffect, useState} from 'react';
import {useAdapters} from '../adapters/AdaptersContext';
import type {DownloadProgress} from '../adapters/PdfStorage';
import {openPdf} from '../stores/openPdf';
import {
  deletePdfUnlessSaved,
  findSavedPdf,
  usePdfStore,
} from '../stores/pdf.store';
import type {PdfFailure, PdfFile} from '../types/pdf.types';
import {classifyPdfError, type PdfReference} from '../utils/detail/downloadPdf';
import {useIsOffline} from './useIsOffline';

type PdfFileState =
  | {status: 'loading'}
  | {status: 'ready'; file: PdfFile}
  | {status: 'failed'; failure: PdfFailure};

interface PdfFileData {
  state: PdfFileState;
  progress: DownloadProgress | null;
  isSaved: boolean;
  /** Downloads the current version, which also replaces a saved file. */
  reload: () => void;
  reportUnreadable: () => void;
}

/** Provides a local file to display. A file that is not saved is deleted on unmount. */
export function usePdfFile({
  id,
  pdfUrl,
  pdfVersion,
  pdfSizeBytes,
}: PdfReference): PdfFileData {
  const {pdfStorage: storage, getCurrentTime} = useAdapters();
  const isOffline = useIsOffline();
  const isSaved = usePdfStore(store => findSavedPdf(store, id) !== undefined);
  const [state, setState] = useState<PdfFileState>({status: 'loading'});
  // Separate from `state`, because Android can report progress after the download has finished.
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const isWaitingForNetwork =
    isOffline && pdfUrl !== null && !isSaved && state.status !== 'ready';

  useEffect(() => {
    if (isWaitingForNetwork) {
      setState({status: 'failed', failure: 'offline'});
      return;
    }
    const controller = new AbortController();
    function updateState(nextState: PdfFileState) {
      if (!controller.signal.aborted) {
        setState(nextState);
      }
    }

    setState({status: 'loading'});
    setProgress(null);
    const pendingFile = openPdf(
      {id, pdfUrl, pdfVersion, pdfSizeBytes},
      {
        storage,
        getCurrentTime,
        signal: controller.signal,
        onProgress: setProgress,
        shouldReplaceSavedFile: reloadCount > 0,
      },
    );
    pendingFile.then(
      file => updateState({status: 'ready', file}),
      error =>
        updateState({status: 'failed', failure: classifyPdfError(error)}),
    );

    return () => {
      controller.abort();
      pendingFile.then(
        file => deletePdfUnlessSaved(storage, file.path),
        () => {},
      );
    };
  }, [
    id,
    pdfUrl,
    pdfVersion,
    pdfSizeBytes,
    storage,
    getCurrentTime,
    reloadCount,
    isWaitingForNetwork,
  ]);

  const reload = () => setReloadCount(count => count + 1);
  const reportUnreadable = useCallback(
    () => setState({status: 'failed', failure: 'unreadable'}),
    [],
  );
  return {state, progress, isSaved, reload, reportUnreadable};
}
