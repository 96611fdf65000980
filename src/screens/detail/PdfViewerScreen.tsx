import {useTranslation} from 'react-i18next';
import {DetailPlaceholder} from '../../components/detail/DetailPlaceholder';
import {PdfViewer} from '../../components/pdf/PdfViewer';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {useAnnouncementDetail} from '../../hooks/useAnnouncementDetail';
import type {RootScreenProps} from '../../navigation/navigation.types';

export function PdfViewerScreen({route}: RootScreenProps<'PdfViewer'>) {
  const {announcementId, pageNumber = 1} = route.params;
  const {t} = useTranslation();
  const {announcement, failure, refresh} =
    useAnnouncementDetail(announcementId);

  if (announcement) {
    return <PdfViewer announcement={announcement} pageNumber={pageNumber} />;
  }
  return (
    <Screen>
      <StackHeader title={t('pdf.title')} />
      <ScreenScrollView>
        <DetailPlaceholder failure={failure} onRetry={refresh} />
      </ScreenScrollView>
    </Screen>
  );
}
