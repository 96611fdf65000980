import {useTranslation} from 'react-i18next';
import type {RequestResult} from '../../hooks/useRequest';
import type {MonthlyPrices} from '../../types/price.types';
import {StateMessage} from '../ui/StateMessage';
import {ComplexListSkeleton} from './PriceSkeletons';
import {PricesUnavailable} from './PricesUnavailable';

interface EmptyPricesStateProps {
  request: RequestResult<MonthlyPrices>;
  onChooseMonth: () => void;
  onClearSearch: () => void;
}

export function EmptyPricesState({
  request: {response, hasFailed, refresh},
  onChooseMonth,
  onClearSearch,
}: EmptyPricesStateProps) {
  const {t} = useTranslation();
  if (!response) {
    return hasFailed ? (
      <PricesUnavailable onRetry={refresh} />
    ) : (
      <ComplexListSkeleton />
    );
  }
  if (response.data.items.length === 0) {
    return (
      <StateMessage
        icon="calendar-blank-outline"
        title={t('prices.noTransactions.title')}
        description={t('prices.noTransactions.description')}
        action={{
          label: t('prices.noTransactions.action'),
          onPress: onChooseMonth,
        }}
      />
    );
  }
  return (
    <StateMessage
      icon="home-search-outline"
      title={t('prices.noMatches.title')}
      description={t('prices.noMatches.description')}
      action={{label: t('prices.noMatches.action'), onPress: onClearSearch}}
    />
  );
}
