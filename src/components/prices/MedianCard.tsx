import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useClock';
import type {ComplexHistory, DealType} from '../../types/price.types';
import {formatDate} from '../../utils/formatDate';
import {formatKrw} from '../../utils/formatNumber';
import {listPriceMonths} from '../../utils/prices/priceMonths';
import {calculateMonthlyMedian} from '../../utils/prices/transactions';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {PriceChart} from './PriceChart';

interface MedianCardProps {
  history: ComplexHistory;
  dealType: DealType;
  selectedMonth: string;
}

export function MedianCard({
  history: {items, unavailableMonths},
  dealType,
  selectedMonth,
}: MedianCardProps) {
  const {t} = useTranslation();
  const medians = listPriceMonths(useToday())
    .reverse()
    .map(month => calculateMonthlyMedian(items, month));
  const {krwPerM2} = calculateMonthlyMedian(items, selectedMonth);
  const missingMedianLabel = unavailableMonths.includes(selectedMonth)
    ? t('prices.complex.monthUnavailable')
    : t('prices.complex.noMedian');

  return (
    <Card>
      <AppText variant="caption" tone="muted">
        {t('prices.complex.medianCaption', {
          month: formatDate(selectedMonth, 'yearMonth'),
          dealType: t(`prices.dealTypes.${dealType}`),
        })}
      </AppText>
      <AppText variant="title" tone="heading">
        {krwPerM2 === null ? missingMedianLabel : formatKrw(krwPerM2)}
      </AppText>
      {medians.some(median => median.krwPerM2 !== null) && (
        <PriceChart medians={medians} selectedMonth={selectedMonth} />
      )}
      {unavailableMonths.length > 0 && (
        <AppText variant="caption" tone="warning" className="mt-3">
          {t('prices.complex.incompleteHistory', {
            count: unavailableMonths.length,
          })}
        </AppText>
      )}
    </Card>
  );
}
