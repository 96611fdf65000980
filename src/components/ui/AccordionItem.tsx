import {type ReactNode, useState} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {AppText} from './AppText';
import {Icon} from './Icon';

const EXPAND_ANIMATION = FadeIn.duration(180);

interface AccordionItemProps {
  title: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** One section of an accordion. Put several in a `DividedCard`. */
export function AccordionItem({
  title,
  isInitiallyExpanded = false,
  children,
}: AccordionItemProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 py-3.5 active:opacity-60">
        <AppText variant="bodyStrong" tone="heading" className="flex-1">
          {title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isExpanded && (
        <Animated.View entering={EXPAND_ANIMATION}>
          <View className="gap-1.5 pb-3.5">{children}</View>
        </Animated.View>
      )}
    </View>
  );
}
