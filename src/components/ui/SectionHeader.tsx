import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A trailing caption or `TextLink`. */
  children?: ReactNode;
}

export function SectionHeader({title, children}: SectionHeaderProps) {
  return (
    <View className="mt-3 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText
        role="heading"
        variant="section"
        tone="heading"
        className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}
