import type {PDFDocumentLoadingTask, PDFPageProxy} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useState} from 'react';
import {readPreviewFile} from './previewPdfStorage';

async function startLoading(fileUri: string): Promise<PDFDocumentLoadingTask> {
  // The default build supports only the newest browsers.
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const content = await readPreviewFile(fileUri);
  return pdfjs.getDocument({data: await content.arrayBuffer()});
}

async function readPages(
  task: PDFDocumentLoadingTask,
): Promise<PDFPageProxy[]> {
  const pdf = await task.promise;
  return Promise.all(
    Array.from({length: pdf.numPages}, (_, index) => pdf.getPage(index + 1)),
  );
}

/** Loads a document with pdf.js. The result is empty until it has loaded. */
export function usePdfPages(
  fileUri: string,
  onError: () => void,
): PDFPageProxy[] {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);

  useEffect(() => {
    let isCurrent = true;
    const pendingTask = startLoading(fileUri);
    pendingTask.then(readPages).then(setPages, () => isCurrent && onError());
    return () => {
      isCurrent = false;
      pendingTask.then(
        task => task.destroy(),
        () => {},
      );
    };
  }, [fileUri, onError]);

  return pages;
}
