import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useClock';
import {formatTimestamp} from '../../utils/formatDate';
import {NoticeBar} from './NoticeBar';

export function OfflineBar({lastUpdatedAt}: {lastUpdatedAt: number}) {
  const {t} = useTranslation();
  const time = formatTimestamp(lastUpdatedAt, useToday());
  return (
    <NoticeBar icon="cloud-off-outline" message={t('common.offline', {time})} />
  );
}
