import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useToday} from '../../hooks/useClock';
import {usePreferredRegions} from '../../hooks/usePreferredRegions';
import type {Announcement} from '../../types/announcement.types';
import {getPostedDate} from '../../utils/announcements/deriveStatus';
import {formatRegions} from '../../utils/announcements/formatAnnouncement';
import {formatDate} from '../../utils/formatDate';
import {AnnouncementBadges} from '../announcements/AnnouncementBadges';
import {AppText} from '../ui/AppText';
import {useIsLargeText} from '../ui/LargeTextContext';

export function DetailHeader({announcement}: {announcement: Announcement}) {
  const {t} = useTranslation();
  const today = useToday();
  const preferredRegions = usePreferredRegions(announcement);
  const titleVariant = useIsLargeText() ? 'section' : 'title';
  const {provider, title} = announcement;
  const captionParts = [
    provider === 'GH' || provider === 'LH'
      ? t(`detail.providers.${provider}`)
      : provider,
    formatRegions(announcement, preferredRegions),
    t('detail.postedOn', {
      date: formatDate(getPostedDate(announcement), 'fullDate'),
    }),
  ];

  return (
    <View className="mb-1 gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <AnnouncementBadges announcement={announcement} today={today} />
      </View>
      <AppText role="heading" variant={titleVariant} tone="heading">
        {title}
      </AppText>
      <AppText variant="caption" tone="muted">
        {captionParts.join(' · ')}
      </AppText>
    </View>
  );
}
