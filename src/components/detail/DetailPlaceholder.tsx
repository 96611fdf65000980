import {useTranslation} from 'react-i18next';
import type {DetailFailure} from '../../hooks/useAnnouncementDetail';
import {returnToList} from '../../navigation/navigationRef';
import {Card} from '../ui/Card';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';
import {StateMessage} from '../ui/StateMessage';

interface DetailPlaceholderProps {
  failure: DetailFailure | null;
  onRetry: () => void;
}

function SectionSkeleton() {
  return (
    <>
      <SkeletonBlock className="mt-3 h-7 w-1/3" />
      <Card className="gap-4">
        <SkeletonBlock className="h-5 w-1/2" />
        <SkeletonBlock className="h-5 w-full" />
        <SkeletonBlock className="h-5 w-full" />
        <SkeletonBlock className="h-5 w-4/5" />
      </Card>
    </>
  );
}

/** The loading, not found or error state of a detail that is not cached. */
export function DetailPlaceholder({failure, onRetry}: DetailPlaceholderProps) {
  const {t} = useTranslation();

  if (failure === 'notFound') {
    return (
      <StateMessage
        icon="file-search-outline"
        title={t('detail.notFound.title')}
        description={t('detail.notFound.description')}
        action={{label: t('detail.notFound.action'), onPress: returnToList}}
      />
    );
  }
  if (failure === 'unreachable') {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={t('detail.loadFailed')}
        description={t('common.checkConnection')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <Skeleton>
      <SectionSkeleton />
      <SectionSkeleton />
    </Skeleton>
  );
}
