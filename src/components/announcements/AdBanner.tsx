import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Ad} from '../../types/announcement.types';
import {openWebLink} from '../../utils/openWebLink';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

export function AdBanner({ad}: {ad: Ad}) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="link"
      onPress={() => openWebLink(ad.url)}
      className="flex-row items-center gap-3 rounded-card bg-surface-muted p-[18px] active:opacity-70">
      <View className="flex-1 gap-0.5">
        <View className="mb-1 flex-row flex-wrap items-center gap-2">
          <View className="rounded-sm border border-muted px-1.5">
            <AppText variant="badge" tone="muted">
              {t('announcements.ad')}
            </AppText>
          </View>
          <AppText variant="caption" tone="muted" className="shrink">
            {ad.advertiser}
          </AppText>
        </View>
        <AppText variant="bodyStrong" tone="heading">
          {ad.headline}
        </AppText>
        <AppText variant="caption" tone="muted">
          {ad.description}
        </AppText>
      </View>
      <Icon name="open-in-new" size={20} color="muted" />
    </Pressable>
  );
}
