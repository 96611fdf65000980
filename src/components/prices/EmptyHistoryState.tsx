import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {RequestResult} from '../../hooks/useRequest';
import type {ComplexHistory} from '../../types/price.types';
import {StateMessage} from '../ui/StateMessage';
import {HistorySkeleton} from './PriceSkeletons';
import {PricesUnavailable} from './PricesUnavailable';

interface EmptyHistoryStateProps {
  request: RequestResult<ComplexHistory>;
}

export function EmptyHistoryState({
  request: {response, hasFailed, refresh},
}: EmptyHistoryStateProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!response) {
    return hasFailed ? (
      <PricesUnavailable onRetry={refresh} />
    ) : (
      <HistorySkeleton />
    );
  }
  return (
    <StateMessage
      icon="calendar-blank-outline"
      title={t('prices.complex.noHistory')}
      action={{
        label: t('prices.complex.otherComplexes'),
        onPress: navigation.goBack,
      }}
    />
  );
}
