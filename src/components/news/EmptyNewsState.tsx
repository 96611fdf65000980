import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import type {NewsFilter} from '../../types/news.types';
import {StateMessage} from '../ui/StateMessage';
import {NewsSkeleton} from './NewsSkeleton';

interface EmptyNewsStateProps {
  filter: NewsFilter;
  hasSynced: boolean;
  hasSyncFailed: boolean;
  onRefresh: () => Promise<void>;
  onClearFilter: () => void;
}

/** Explains why the list has no rows. */
export function EmptyNewsState({
  filter,
  hasSynced,
  hasSyncFailed,
  onRefresh,
  onClearFilter,
}: EmptyNewsStateProps) {
  const {t} = useTranslation();
  const [isRefreshing, startRefresh] = useTransition();
  const handleRefresh = () => startRefresh(onRefresh);

  if (isRefreshing || (!hasSynced && !hasSyncFailed)) {
    return <NewsSkeleton />;
  }
  if (!hasSynced) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={t('news.loadFailed')}
        description={t('common.checkConnection')}
        action={{label: t('common.retry'), onPress: handleRefresh}}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <StateMessage
        icon="newspaper-variant-outline"
        title={t('news.noTaggedNews.title', {tag: t(`news.tags.${filter}`)})}
        description={t('news.noTaggedNews.description')}
        action={{label: t('news.noTaggedNews.showAll'), onPress: onClearFilter}}
      />
    );
  }
  return (
    <StateMessage
      icon="newspaper-variant-outline"
      title={t('news.noNews.title')}
      description={t('news.noNews.description')}
      action={{label: t('news.noNews.refresh'), onPress: handleRefresh}}
    />
  );
}
