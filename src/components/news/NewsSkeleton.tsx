import {View} from 'react-native';
import {Card} from '../ui/Card';
import {DividedCard} from '../ui/DividedCard';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';

function HeadlineSkeleton() {
  return (
    <View className="gap-2.5 py-3.5">
      <SkeletonBlock className="h-6 w-11" />
      <SkeletonBlock className="h-5 w-11/12" />
      <SkeletonBlock className="h-4 w-1/3" />
    </View>
  );
}

export function NewsSkeleton() {
  return (
    <Skeleton>
      <Card variant="rows">
        <HeadlineSkeleton />
        <SkeletonBlock className="mb-3.5 h-10 w-full" />
      </Card>
      <DividedCard>
        <HeadlineSkeleton />
        <HeadlineSkeleton />
        <HeadlineSkeleton />
      </DividedCard>
    </Skeleton>
  );
}
