import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../adapters/AdaptersContext';
import {DetailActions} from '../../components/detail/DetailActions';
import {DetailFooter} from '../../components/detail/DetailFooter';
import {DetailHeader} from '../../components/detail/DetailHeader';
import {DetailPlaceholder} from '../../components/detail/DetailPlaceholder';
import {DocumentsSection} from '../../components/detail/DocumentsSection';
import {EligibilitySection} from '../../components/detail/EligibilitySection';
import {ScheduleSection} from '../../components/detail/ScheduleSection';
import {SupplySection} from '../../components/detail/SupplySection';
import {WindowCard} from '../../components/detail/WindowCard';
import {AppText} from '../../components/ui/AppText';
import {IconButton} from '../../components/ui/IconButton';
import {OfflineBar} from '../../components/ui/OfflineBar';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {useAnnouncementDetail} from '../../hooks/useAnnouncementDetail';
import {useToday} from '../../hooks/useClock';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {RootScreenProps} from '../../navigation/navigation.types';
import {markAnnouncementsOpened} from '../../stores/seen.store';
import type {AnnouncementDetail} from '../../types/announcement.types';
import {shareAnnouncement} from '../../utils/detail/shareAnnouncement';

function DetailSections({detail}: {detail: AnnouncementDetail}) {
  const {t} = useTranslation();
  return (
    <>
      <SupplySection detail={detail} />
      <EligibilitySection detail={detail} />
      <ScheduleSection detail={detail} />
      <DocumentsSection detail={detail} />
      <AppText variant="caption" tone="muted" className="mt-3">
        {t('detail.disclaimer')}
      </AppText>
    </>
  );
}

export function AnnouncementDetailScreen({
  route,
}: RootScreenProps<'AnnouncementDetail'>) {
  const {announcementId} = route.params;
  const {t} = useTranslation();
  const adapters = useAdapters();
  const today = useToday();
  const {announcement, detail, fetchedAt, failure, refresh} =
    useAnnouncementDetail(announcementId);
  const refreshControl = useRefreshControl(refresh);

  // An announcement that could not be shown stays unread.
  const isVisible = announcement !== null;
  useEffect(() => {
    if (isVisible) {
      markAnnouncementsOpened([announcementId]);
    }
  }, [announcementId, isVisible]);

  return (
    <Screen
      footer={announcement && <DetailFooter announcement={announcement} />}>
      <StackHeader>
        {announcement && (
          <IconButton
            icon="share-variant-outline"
            label={t('detail.share')}
            onPress={() =>
              shareAnnouncement(adapters.shareService, announcement, today)
            }
          />
        )}
      </StackHeader>
      <ScreenScrollView
        testID="announcement-detail"
        refreshControl={refreshControl}>
        {failure !== null && fetchedAt !== null && (
          <OfflineBar lastUpdatedAt={fetchedAt} />
        )}
        {announcement && (
          <>
            <DetailHeader announcement={announcement} />
            <WindowCard announcement={announcement} />
            <DetailActions announcementId={announcementId} />
          </>
        )}
        {detail ? (
          <DetailSections detail={detail} />
        ) : (
          <DetailPlaceholder failure={failure} onRetry={refresh} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
