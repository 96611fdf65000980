import {Text} from 'react-native';

/** Shows the file's content as text. A test fires `pageChange` and `error` on that element. */
export function createTestPdfRenderer(pdfStorage) {
  return function TestPdfRenderer({fileUri, ...rendererProps}) {
    return (
      <Text testID="pdf-document" {...rendererProps}>
        {pdfStorage.files.get(fileUri.replace(pdfStorage.rootUri, ''))}
      </Text>
    );
  };
}
