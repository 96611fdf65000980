import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ONBOARDING_STEPS} from '../../hooks/useOnboarding';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';

interface OnboardingHeaderProps {
  stepIndex: number;
  exitLabel: string;
  onBack: () => void;
  onExit: () => void;
}

function StepIndicator({stepIndex}: {stepIndex: number}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {
        stepNumber: stepIndex + 1,
        stepCount: ONBOARDING_STEPS.length,
      })}
      className="flex-1 flex-row gap-1.5 py-3">
      {ONBOARDING_STEPS.map((step, index) => {
        const colorClass = index <= stepIndex ? 'bg-primary' : 'bg-border';
        return (
          <View
            key={step}
            className={`h-1 w-7 shrink rounded-full ${colorClass}`}
          />
        );
      })}
    </View>
  );
}

export function OnboardingHeader({
  stepIndex,
  exitLabel,
  onBack,
  onExit,
}: OnboardingHeaderProps) {
  const {t} = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center pl-5 pt-1">
      {stepIndex > 0 && (
        <View className="-ml-3.5">
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        </View>
      )}
      <StepIndicator stepIndex={stepIndex} />
      <Pressable
        role="button"
        onPress={onExit}
        className="min-h-12 justify-center px-5 active:opacity-60">
        <AppText tone="muted">{exitLabel}</AppText>
      </Pressable>
    </View>
  );
}
