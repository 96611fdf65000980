import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {useColors} from '../../hooks/useColors';
import {openWebLink} from '../../utils/openWebLink';
import {
  MAX_PDF_ZOOM,
  MIN_PDF_ZOOM,
  type PdfRendererProps,
} from '../PdfRenderer';

const FIT_WIDTH_POLICY = 0;

export function NativePdfRenderer({
  fileUri,
  initialPageNumber,
  zoom,
  onLoad,
  onPageChange,
  onError,
}: PdfRendererProps) {
  const backgroundColor = useColors()['surface-muted'];
  return (
    <Pdf
      source={{uri: fileUri}}
      page={initialPageNumber}
      scale={zoom}
      minScale={MIN_PDF_ZOOM}
      maxScale={MAX_PDF_ZOOM}
      fitPolicy={FIT_WIDTH_POLICY}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
      onPressLink={openWebLink}
      style={[StyleSheet.absoluteFill, {backgroundColor}]}
    />
  );
}
