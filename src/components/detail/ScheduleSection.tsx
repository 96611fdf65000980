import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useToday} from '../../hooks/useClock';
import type {AnnouncementDetail} from '../../types/announcement.types';
import {
  buildTimeline,
  type StepState,
  type TimelineEntry,
} from '../../utils/detail/timeline';
import {AppText} from '../ui/AppText';
import {Badge} from '../ui/Badge';
import {Card} from '../ui/Card';
import {useIsLargeText} from '../ui/LargeTextContext';
import {SectionHeader} from '../ui/SectionHeader';
import {PdfPageLink} from './PdfPageLink';

const MARKER_CLASSES: Record<StepState, string> = {
  past: 'my-[5px] h-3.5 w-3.5 bg-control-off',
  current: 'h-6 w-6 border-[5px] border-warning-fill bg-accent',
  future: 'my-[5px] h-3.5 w-3.5 border-2 border-control-off',
};

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
}

/** Wraps between the start and the end, so that a time stays beside its date. */
function DateRange({text}: {text: string}) {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {text.split(/ (?=~)/).map((part, index) => (
        <AppText key={index} variant="caption" tone="muted" className="shrink">
          {part}
        </AppText>
      ))}
    </View>
  );
}

function TimelineRow({entry, isLast}: TimelineRowProps) {
  const {t} = useTranslation();
  const {label, dateText, state} = entry;
  const offsetClass = useIsLargeText() ? 'top-2.5' : 'top-0';
  return (
    <View accessible className="flex-row gap-3">
      <View className={`w-6 items-center ${offsetClass}`}>
        <View className={`rounded-full ${MARKER_CLASSES[state]}`} />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`flex-1 ${isLast ? 'pb-0' : 'pb-4'}`}>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-1.5">
          {label !== null && (
            <AppText variant="bodyStrong" tone="heading" className="shrink">
              {label}
            </AppText>
          )}
          {state === 'current' && (
            <Badge tone="warning" label={t('detail.schedule.today')} />
          )}
        </View>
        <DateRange text={dateText} />
      </View>
    </View>
  );
}

export function ScheduleSection({detail}: {detail: AnnouncementDetail}) {
  const {t} = useTranslation();
  const entries = buildTimeline(detail, useToday());
  return (
    <>
      <SectionHeader title={t('detail.schedule.title')}>
        <PdfPageLink announcementId={detail.id} items={detail.scheduleSteps} />
      </SectionHeader>
      <Card>
        {entries.map((entry, index) => (
          <TimelineRow
            key={index}
            entry={entry}
            isLast={index === entries.length - 1}
          />
        ))}
      </Card>
    </>
  );
}
