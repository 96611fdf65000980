import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

// The header does not scroll, so a fully scaled title would take the content's space.
const MAX_TITLE_FONT_SCALE = 1.3;

interface TabHeaderProps {
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

export function TabHeader({title, children}: TabHeaderProps) {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-5 pb-2 pt-3">
      <Text
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="flex-1 font-strong text-[22px] text-heading min-[360px]:text-[26px]">
        {title}
      </Text>
      {children}
    </View>
  );
}
