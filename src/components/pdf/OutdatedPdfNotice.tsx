import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Announcement} from '../../types/announcement.types';
import {openWebLink} from '../../utils/openWebLink';
import {NoticeBar} from '../ui/NoticeBar';

interface OutdatedPdfNoticeProps {
  announcement: Announcement;
  onUpdate: () => void;
}

export function OutdatedPdfNotice({
  announcement,
  onUpdate,
}: OutdatedPdfNoticeProps) {
  const {t} = useTranslation();
  return (
    <View className="px-5 pb-3">
      {announcement.pdfUrl === null ? (
        <NoticeBar
          icon="alert-outline"
          message={t('pdf.withdrawn')}
          onPress={() => openWebLink(announcement.sourceUrl)}
        />
      ) : (
        <NoticeBar
          icon="update"
          message={t('pdf.newVersion')}
          onPress={onUpdate}
        />
      )}
    </View>
  );
}
