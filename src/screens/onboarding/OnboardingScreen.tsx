import type {TFunction} from 'i18next';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {OnboardingHeader} from '../../components/onboarding/OnboardingHeader';
import {StepContent} from '../../components/onboarding/StepContent';
import {MatchCount} from '../../components/settings/MatchCount';
import {Button} from '../../components/ui/Button';
import {Divider} from '../../components/ui/Divider';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
  useOnboarding,
} from '../../hooks/useOnboarding';
import {updateFilters} from '../../stores/filter.store';
import type {FollowedSelection} from '../../types/prefs.types';

function getButtonLabel(
  t: TFunction,
  step: OnboardingStep,
  selection: FollowedSelection,
): string {
  if (step === 'welcome') {
    return t('onboarding.welcome.start');
  }
  if (step === 'permission') {
    return t('onboarding.permission.allow');
  }
  const count = selection[step].length;
  return count === 0
    ? t(`onboarding.${step}.nextWithAll`)
    : t(`onboarding.${step}.nextWithCount`, {count});
}

export function OnboardingScreen() {
  const {t} = useTranslation();
  const {stepIndex, draft, ...onboarding} = useOnboarding();
  const step = ONBOARDING_STEPS[stepIndex];
  const isLastStep = step === 'permission';

  // A screen reader's focus stays on the button, so it would not notice the new step.
  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility(t(`onboarding.${step}.title`)),
    [step, t],
  );

  // The list opens on the regions that were just picked.
  function presetRegionFilter() {
    updateFilters({regions: draft.regions});
  }

  function handleAllow() {
    presetRegionFilter();
    onboarding.finishWithAlerts();
  }

  function handleDecline() {
    presetRegionFilter();
    onboarding.finishWithoutAlerts();
  }

  return (
    <Screen>
      <OnboardingHeader
        stepIndex={stepIndex}
        exitLabel={t(isLastStep ? 'onboarding.notNow' : 'onboarding.skip')}
        onBack={onboarding.showPreviousStep}
        onExit={isLastStep ? handleDecline : onboarding.skipOnboarding}
      />
      {/* The key resets the scroll position for each step. */}
      <ScreenScrollView key={step}>
        <StepContent
          step={step}
          draft={draft}
          onChange={onboarding.updateDraft}
        />
      </ScreenScrollView>
      <Divider />
      <View className="gap-2.5 px-5 pb-4 pt-2.5">
        {step !== 'welcome' && <MatchCount selection={draft} />}
        <Button
          label={getButtonLabel(t, step, draft)}
          isBusy={onboarding.isRequestingPermission}
          onPress={isLastStep ? handleAllow : onboarding.showNextStep}
        />
      </View>
    </Screen>
  );
}
