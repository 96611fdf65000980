import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {TextLink} from '../ui/TextLink';

interface PdfPageLinkProps {
  announcementId: string;
  items: readonly {pdfPageNumber: number | null}[];
}

/** Links to the page of the first of `items` that was extracted from the PDF, if any. */
export function PdfPageLink({announcementId, items}: PdfPageLinkProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const pageNumber = items.find(item => item.pdfPageNumber)?.pdfPageNumber;
  if (!pageNumber) {
    return null;
  }
  return (
    <TextLink
      label={t('detail.pdfPageLink', {pageNumber})}
      onPress={() =>
        navigation.navigate('PdfViewer', {announcementId, pageNumber})
      }
    />
  );
}
