import {View} from 'react-native';

/** Decorative: nearby text must state the progress. `fraction` is from 0 to 1. */
export function ProgressBar({fraction}: {fraction: number}) {
  return (
    <View className="h-1.5 w-full overflow-hidden rounded-full">
      <View className="absolute h-full w-full bg-control-off opacity-40" />
      <View
        className="h-full rounded-full bg-accent"
        style={{width: `${fraction * 100}%`}}
      />
    </View>
  );
}
