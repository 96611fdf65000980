import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DealType} from '../../types/price.types';
import {formatDate} from '../../utils/formatDate';
import {toKoreanDate} from '../../utils/koreanTime';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';

export function ProvisionalNote() {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name="clock-outline" size={16} color="warning" />
      <AppText variant="caption" tone="warning" className="flex-1">
        {t('prices.provisional')}
      </AppText>
    </View>
  );
}

interface SourceNoteProps {
  fetchedAt: string;
  dealType: DealType;
}

export function SourceNote({fetchedAt, dealType}: SourceNoteProps) {
  const {t} = useTranslation();
  const date = formatDate(toKoreanDate(Date.parse(fetchedAt)), 'fullDate');
  return (
    <View className="mt-3 gap-1 px-1">
      {dealType === 'jeonse' && (
        <AppText variant="caption" tone="muted">
          {t('prices.publicRentalNote')}
        </AppText>
      )}
      <AppText variant="caption" tone="muted">
        {t('prices.source', {date})}
      </AppText>
    </View>
  );
}
