import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../adapters/AdaptersContext';
import {usePdfFile} from '../../hooks/usePdfFile';
import type {Announcement} from '../../types/announcement.types';
import {Screen} from '../ui/Screen';
import {StackHeader} from '../ui/StackHeader';
import {OutdatedPdfNotice} from './OutdatedPdfNotice';
import {PdfDocument} from './PdfDocument';
import {PdfFailureState} from './PdfFailureState';
import {PdfFooter} from './PdfFooter';
import {PdfLoadingState} from './PdfLoadingState';

interface PdfViewerProps {
  announcement: Announcement;
  pageNumber: number;
}

export function PdfViewer({announcement, pageNumber}: PdfViewerProps) {
  const {t} = useTranslation();
  const {pdfStorage} = useAdapters();
  const {state, progress, isSaved, reload, reportUnreadable} =
    usePdfFile(announcement);
  const file = state.status === 'ready' ? state.file : null;
  const isOutdated =
    file !== null && file.pdfVersion !== announcement.pdfVersion;

  return (
    <Screen
      footer={
        file && (
          <PdfFooter
            announcement={announcement}
            file={file}
            isSaved={isSaved}
          />
        )
      }>
      <StackHeader title={t('pdf.title')} />
      {isOutdated && (
        <OutdatedPdfNotice announcement={announcement} onUpdate={reload} />
      )}
      {file && (
        <PdfDocument
          fileUri={pdfStorage.getFileUri(file.path)}
          // `pageNumber` refers to the current version.
          initialPageNumber={isOutdated ? 1 : pageNumber}
          onError={reportUnreadable}
        />
      )}
      {state.status === 'loading' && <PdfLoadingState progress={progress} />}
      {state.status === 'failed' && (
        <PdfFailureState
          announcement={announcement}
          failure={state.failure}
          onRetry={reload}
        />
      )}
    </Screen>
  );
}
