import {View} from 'react-native';
import {Card} from '../ui/Card';
import {Skeleton, SkeletonBlock} from '../ui/Skeleton';

const CARD_COUNT = 4;

export function AnnouncementListSkeleton() {
  return (
    <Skeleton>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-6 w-14" />
            <SkeletonBlock className="h-6 w-16" />
          </View>
          <SkeletonBlock className="h-5 w-full" />
          <SkeletonBlock className="h-4 w-3/5" />
          <SkeletonBlock className="mt-2 h-4 w-4/5" />
        </Card>
      ))}
    </Skeleton>
  );
}
