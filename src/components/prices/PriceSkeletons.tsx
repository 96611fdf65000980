import {View} from 'react-native';
import {Card} from '../ui/Card';
import {DividedCard} from '../ui/DividedCard';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';

function SkeletonRows({rowCount}: {rowCount: number}) {
  return (
    <DividedCard>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} className="gap-2 py-3.5">
          <View className="flex-row justify-between">
            <SkeletonBlock className="h-[18px] w-2/5" />
            <SkeletonBlock className="h-[18px] w-1/4" />
          </View>
          <SkeletonBlock className="h-3.5 w-1/2" />
        </View>
      ))}
    </DividedCard>
  );
}

export function ComplexListSkeleton() {
  return (
    <Skeleton>
      <SkeletonRows rowCount={6} />
    </Skeleton>
  );
}

export function HistorySkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3">
        <SkeletonBlock className="h-4 w-3/5" />
        <SkeletonBlock className="h-7 w-2/5" />
        <SkeletonBlock className="h-40 w-full" />
      </Card>
      <SkeletonBlock className="mt-3 h-7 w-1/4" />
      <SkeletonRows rowCount={3} />
    </Skeleton>
  );
}
