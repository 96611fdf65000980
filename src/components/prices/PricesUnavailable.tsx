import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../../hooks/useIsOffline';
import {StateMessage} from '../ui/StateMessage';

export function PricesUnavailable({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={t('prices.unavailable.title')}
      description={t(
        isOffline
          ? 'prices.unavailable.offline'
          : 'prices.unavailable.description',
      )}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
