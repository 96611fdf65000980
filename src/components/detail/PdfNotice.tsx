import {useNavigation} from '@react-navigation/native';
import {NoticeBar} from '../ui/NoticeBar';

interface PdfNoticeProps {
  announcementId: string;
  message: string;
}

/** Refers the user to the PDF for what a section cannot show. */
export function PdfNotice({announcementId, message}: PdfNoticeProps) {
  const navigation = useNavigation();
  return (
    <NoticeBar
      tone="info"
      icon="information-outline"
      message={message}
      onPress={() => navigation.navigate('PdfViewer', {announcementId})}
    />
  );
}
