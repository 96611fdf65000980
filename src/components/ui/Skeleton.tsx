import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {to: {opacity: 0.55}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Wraps a screen's `SkeletonBlock`s, animates them and announces the loading state. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isMotionReduced ? undefined : PULSE_ANIMATION}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  );
}

/** `className` sets the size, for example `h-5 w-1/2`. */
export function SkeletonBlock({className}: {className: string}) {
  return <View className={`rounded-sm bg-surface-muted ${className}`} />;
}
