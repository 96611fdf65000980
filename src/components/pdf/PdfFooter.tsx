import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useAdapters} from '../../adapters/AdaptersContext';
import {markPdfSaved} from '../../stores/pdf.store';
import type {Announcement} from '../../types/announcement.types';
import type {PdfFile} from '../../types/pdf.types';
import {shareAnnouncementPdf} from '../../utils/detail/shareAnnouncement';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {useIsLargeText} from '../ui/LargeTextContext';

interface PdfFooterProps {
  announcement: Announcement;
  file: PdfFile;
  isSaved: boolean;
}

function SavedIndicator() {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-[54px] flex-1 flex-row items-center justify-center gap-2 rounded-full bg-success-fill px-4 py-2">
      {!isLargeText && <Icon name="check-circle" size={20} color="success" />}
      <AppText variant="label" tone="success" className="shrink text-center">
        {t('pdf.saved')}
      </AppText>
    </View>
  );
}

export function PdfFooter({announcement, file, isSaved}: PdfFooterProps) {
  const {t} = useTranslation();
  const {pdfStorage, shareService} = useAdapters();

  function handleShare() {
    shareAnnouncementPdf(
      shareService,
      announcement,
      pdfStorage.getFileUri(file.path),
    );
  }

  function handleDownload() {
    markPdfSaved(file);
    AccessibilityInfo.announceForAccessibility(t('pdf.saved'));
  }

  return (
    <>
      <IconButton
        variant="outline"
        icon="share-variant-outline"
        label={t('detail.share')}
        onPress={handleShare}
      />
      {isSaved ? (
        <SavedIndicator />
      ) : (
        <Button
          leadingIcon="download"
          label={t('pdf.download')}
          onPress={handleDownload}
          className="flex-1"
        />
      )}
    </>
  );
}
