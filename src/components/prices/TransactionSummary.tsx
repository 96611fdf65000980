import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Transaction} from '../../types/price.types';
import {formatKrw} from '../../utils/formatNumber';
import {formatAreaAndFloor} from '../../utils/prices/formatTransaction';
import {AppText} from '../ui/AppText';
import {useIsLargeText} from '../ui/LargeTextContext';

interface TransactionSummaryProps {
  transaction: Transaction;
  title: string;
  titleCaption?: string;
  amountCaption: string;
}

export function TransactionSummary({
  transaction,
  title,
  titleCaption,
  amountCaption,
}: TransactionSummaryProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const areaAndFloor = formatAreaAndFloor(transaction);
  const captions = isLargeText ? areaAndFloor.split(' · ') : [areaAndFloor];
  const lineClasses = isLargeText ? 'flex-col gap-x-0' : 'flex-row gap-x-3';
  return (
    <View className="gap-0.5 py-3">
      <View className={lineClasses}>
        <View className="shrink grow flex-row flex-wrap items-center gap-x-1.5">
          <AppText variant="bodyStrong" tone="heading" className="shrink">
            {title}
          </AppText>
          {titleCaption !== undefined && (
            <AppText variant="caption" tone="muted" className="shrink">
              {titleCaption}
            </AppText>
          )}
        </View>
        <View>
          <AppText variant="bodyStrong" tone="heading">
            {formatKrw(transaction.amountKrw)}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-1.5">
        {captions.map(caption => (
          <AppText
            key={caption}
            variant="caption"
            tone="muted"
            className="shrink">
            {caption}
          </AppText>
        ))}
        <View className="max-w-full flex-row flex-wrap gap-x-1.5">
          {transaction.isRenewal && (
            <AppText variant="captionStrong" tone="info">
              {t('prices.renewal')}
            </AppText>
          )}
          {transaction.isDirectDeal && (
            <AppText variant="captionStrong" tone="warning">
              {t('prices.directDeal')}
            </AppText>
          )}
          <AppText variant="caption" tone="muted">
            {amountCaption}
          </AppText>
        </View>
      </View>
    </View>
  );
}
