import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {type AccessibilityProps, View} from 'react-native';
import type {Announcement} from '../../types/announcement.types';
import {findLowestPrice} from '../../utils/announcements/findLowestPrice';
import {
  formatApplicationWindow,
  formatRegions,
  getCountdown,
} from '../../utils/announcements/formatAnnouncement';
import {AppText} from '../ui/AppText';
import {Badge} from '../ui/Badge';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {AnnouncementBadges} from './AnnouncementBadges';
import {LowestPriceRow} from './LowestPriceRow';

interface AnnouncementCardProps extends AccessibilityProps {
  announcement: Announcement;
  today: string;
  /** The card names one of these regions first and shows only their prices. */
  selectedRegions: readonly string[];
  isNew?: boolean;
  extraBadgeLabel?: string;
}

export const AnnouncementCard = memo(function AnnouncementCardView({
  announcement,
  today,
  selectedRegions,
  isNew = false,
  extraBadgeLabel,
  ...accessibilityProps
}: AnnouncementCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const countdown = getCountdown(announcement, today);
  const regionText = formatRegions(announcement, selectedRegions);
  const price = findLowestPrice(announcement, selectedRegions);

  return (
    <Card
      testID="announcement-card"
      onPress={() =>
        navigation.navigate('AnnouncementDetail', {
          announcementId: announcement.id,
        })
      }
      {...accessibilityProps}>
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
          <AnnouncementBadges announcement={announcement} today={today} />
          {extraBadgeLabel !== undefined && <Badge label={extraBadgeLabel} />}
          {isNew && (
            <View
              role="img"
              aria-label={t('announcements.new')}
              className="h-2 w-2 rounded-full bg-indicator"
            />
          )}
        </View>
        {countdown && (
          <AppText
            variant="label"
            tone={countdown.isUrgent ? 'danger' : 'heading'}>
            {countdown.label}
          </AppText>
        )}
      </View>
      <AppText variant="cardTitle" tone="heading" className="mb-1.5 mt-2.5">
        {announcement.title}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
        <View className="max-w-full flex-row items-center gap-0.5">
          <Icon name="map-marker" size={16} color="accent" />
          <AppText
            variant="caption"
            tone="muted"
            className="shrink">{`${regionText} · ${announcement.provider}`}</AppText>
        </View>
        <AppText variant="caption" tone="muted" className="shrink">
          {formatApplicationWindow(announcement, today)}
        </AppText>
      </View>
      {price && <LowestPriceRow price={price} />}
    </Card>
  );
});
