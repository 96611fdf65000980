import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentMinute, useToday} from '../../hooks/useClock';
import type {Announcement} from '../../types/announcement.types';
import {
  describeWindow,
  getWindowProgress,
} from '../../utils/detail/describeWindow';
import {formatDay} from '../../utils/formatDate';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {useIsLargeText} from '../ui/LargeTextContext';
import {ProgressBar} from '../ui/ProgressBar';

interface WindowCardProps {
  announcement: Announcement;
}

function WindowDates({announcement}: WindowCardProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {applyStart, applyStartTime, applyEnd, applyEndTime} = announcement;
  if (!applyStart && !applyEnd) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      {applyStart && (
        <AppText variant="caption" tone="on-featured-muted" className="shrink">
          {t('detail.window.startsAt', {
            date: formatDay(applyStart, today, applyStartTime),
          })}
        </AppText>
      )}
      {applyEnd && (
        <AppText variant="caption" tone="on-featured-muted" className="shrink">
          {t('detail.window.endsAt', {
            date: formatDay(applyEnd, applyStart ?? today, applyEndTime),
          })}
        </AppText>
      )}
    </View>
  );
}

export function WindowCard({announcement}: WindowCardProps) {
  const isLargeText = useIsLargeText();
  const now = useCurrentMinute();
  const {caption, headline} = describeWindow(announcement, now);
  const progress = getWindowProgress(announcement, now);
  return (
    <Card variant="featured" className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="caption" tone="on-featured-muted">
            {caption}
          </AppText>
          <AppText variant="title" tone="on-featured">
            {headline}
          </AppText>
        </View>
        {progress !== null && !isLargeText && (
          <Icon name="calendar-clock" size={42} color="accent" />
        )}
      </View>
      {progress !== null && <ProgressBar fraction={progress} />}
      <WindowDates announcement={announcement} />
    </Card>
  );
}
