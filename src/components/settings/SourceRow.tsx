import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useToday} from '../../hooks/useClock';
import type {SourceHealth} from '../../services/health.service';
import type {DataSource} from '../../utils/dataSources';
import {formatTimestamp} from '../../utils/formatDate';
import {openWebLink} from '../../utils/openWebLink';
import {AppText} from '../ui/AppText';
import {Badge, type FillTone} from '../ui/Badge';
import {Icon} from '../ui/Icon';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';

const STATE_TONES: Record<SourceHealth['state'], FillTone> = {
  ok: 'success',
  failing: 'warning',
  not_configured: 'muted',
};

interface SourceRowProps {
  source: DataSource;
  isLoading: boolean;
}

function SourceStatus({state, lastSuccessAt}: SourceHealth) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge
        tone={STATE_TONES[state]}
        label={t(`settings.about.states.${state}`)}
      />
      <AppText variant="caption" tone="muted" className="shrink">
        {lastSuccessAt === null
          ? t('settings.about.noSuccess')
          : t('settings.about.lastSuccess', {
              time: formatTimestamp(Date.parse(lastSuccessAt), today),
            })}
      </AppText>
    </View>
  );
}

export function SourceRow({source, isLoading}: SourceRowProps) {
  const {title, url, health} = source;
  const content = (
    <View className="shrink grow gap-1 py-3.5">
      <AppText variant="bodyStrong" tone="heading">
        {title}
      </AppText>
      {health && <SourceStatus {...health} />}
      {!health && isLoading && (
        <Skeleton>
          <SkeletonBlock className="h-6 w-1/2" />
        </Skeleton>
      )}
    </View>
  );
  if (url === undefined) {
    return content;
  }
  return (
    <Pressable
      role="link"
      onPress={() => openWebLink(url)}
      className="flex-row items-center gap-3 active:opacity-60">
      {content}
      <Icon name="open-in-new" size={20} color="muted" />
    </Pressable>
  );
}
