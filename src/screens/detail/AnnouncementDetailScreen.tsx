import {useEffect} from 'react';
import {AppText} from '../../components/ui/AppText';
import {Screen} from '../../components/ui/Screen';
import {StackHeader} from '../../components/ui/StackHeader';
import {useAnnouncementDetail} from '../../hooks/useAnnouncementDetail';
import type {RootScreenProps} from '../../navigation/navigation.types';
import {markAnnouncementsOpened} from '../../stores/seen.store';

export function AnnouncementDetailScreen({
  route,
}: RootScreenProps<'AnnouncementDetail'>) {
  const {announcementId} = route.params;
  const {announcement} = useAnnouncementDetail(announcementId);

  useEffect(() => markAnnouncementsOpened([announcementId]), [announcementId]);

  return (
    <Screen>
      <StackHeader />
      {announcement && (
        <AppText role="heading" variant="title" tone="heading">
          {announcement.title}
        </AppText>
      )}
    </Screen>
  );
}
