import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

interface TabHeaderProps {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TabHeader({title, children}: TabHeaderProps) {
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-x-2 px-5 pb-2 pt-3">
      <AppText
        role="heading"
        variant="title"
        tone="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="py-[5px]">
        {title}
      </AppText>
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}
