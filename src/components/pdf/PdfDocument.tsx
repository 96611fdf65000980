import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import {
  MAX_PDF_ZOOM,
  MIN_PDF_ZOOM,
  type PdfRendererProps,
} from '../../adapters/PdfRenderer';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';

const ZOOM_STEP = 0.5;

type PdfDocumentProps = Pick<
  PdfRendererProps,
  'fileUri' | 'initialPageNumber' | 'onError'
>;

interface PageIndicatorProps {
  pageNumber: number;
  pageCount: number;
}

function PageIndicator({pageNumber, pageCount}: PageIndicatorProps) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="status"
      aria-label={t('pdf.pageLabel', {pageNumber, pageCount})}
      className="flex-1">
      <AppText
        variant="label"
        tone="heading">{`${pageNumber} / ${pageCount}`}</AppText>
    </View>
  );
}

/** The pages, with a page indicator and zoom buttons for users who cannot pinch. */
export function PdfDocument(props: PdfDocumentProps) {
  const {t} = useTranslation();
  const {PdfRenderer} = useAdapters();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(props.initialPageNumber);
  const [zoom, setZoom] = useState(MIN_PDF_ZOOM);

  return (
    <View className="flex-1">
      <View className="flex-1 bg-surface-muted">
        <PdfRenderer
          {...props}
          zoom={zoom}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
        />
      </View>
      {pageCount !== null && (
        <View className="flex-row items-center border-t border-border bg-background pl-5 pr-2">
          <PageIndicator
            pageNumber={Math.min(pageNumber, pageCount)}
            pageCount={pageCount}
          />

          <IconButton
            icon="magnify-minus-outline"
            label={t('pdf.zoomOut')}
            onPress={() => setZoom(Math.max(zoom - ZOOM_STEP, MIN_PDF_ZOOM))}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('pdf.zoomIn')}
            onPress={() => setZoom(Math.min(zoom + ZOOM_STEP, MAX_PDF_ZOOM))}
          />
        </View>
      )}
    </View>
  );
}
