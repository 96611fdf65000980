import {type ReactNode, useState} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {Icon} from './Icon';
import {RowText} from './RowText';

const EXPAND_ANIMATION = FadeIn.duration(180);

interface AccordionItemProps {
  title: string;
  description?: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

/** One section of an accordion. Put several in a `DividedCard`. */
export function AccordionItem({
  title,
  description,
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
        <RowText title={title} description={description} />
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
