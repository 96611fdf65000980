import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Transaction} from '../../types/price.types';
import {formatKrw} from '../../utils/formatNumber';
import {formatAreaAndFloor} from '../../utils/prices/formatTransaction';
import {AppText} from '../ui/AppText';
import {Badge} from '../ui/Badge';

// With enlarged text, the trailing value wraps to its own line.
const LINE_CLASSES = 'flex-row flex-wrap items-start gap-x-1.5';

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
  return (
    <View className="gap-0.5 py-3">
      <View className={LINE_CLASSES}>
        <View className="min-w-[50%] flex-1 flex-row flex-wrap items-center gap-x-1.5 pr-2">
          <AppText variant="bodyStrong" tone="heading" className="shrink">
            {title}
          </AppText>
          {titleCaption !== undefined && (
            <AppText variant="caption" tone="muted" className="shrink">
              {titleCaption}
            </AppText>
          )}
          {transaction.isRenewal && (
            <Badge tone="info" label={t('prices.renewal')} />
          )}
          {transaction.isDirectDeal && (
            <Badge tone="warning" label={t('prices.directDeal')} />
          )}
        </View>
        <AppText variant="bodyStrong" tone="heading">
          {formatKrw(transaction.amountKrw)}
        </AppText>
      </View>
      <View className={LINE_CLASSES}>
        <AppText variant="caption" tone="muted" className="shrink grow">
          {formatAreaAndFloor(transaction)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {amountCaption}
        </AppText>
      </View>
    </View>
  );
}
