import {useCallback, useState} from 'react';
import {completeOnboarding, DEFAULT_PREFS} from '../stores/prefs.store';
import type {NotificationPrefs} from '../types/prefs.types';
import {useHardwareBack} from './useHardwareBack';
import {useNotificationPermission} from './useNotificationPermission';

export const ONBOARDING_STEPS = [
  'welcome',
  'regions',
  'supplyTypes',
  'permission',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Holds the user's picks as a draft, which is stored when onboarding ends. */
export function useOnboarding() {
  const {requestPermission} = useNotificationPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState(DEFAULT_PREFS);
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);

  const showPreviousStep = useCallback(
    () => setStepIndex(stepIndex - 1),
    [stepIndex],
  );
  useHardwareBack(stepIndex > 0, showPreviousStep);

  async function finishWithAlerts() {
    setIsRequestingPermission(true);
    await requestPermission();
    completeOnboarding({...draft, isOptedIn: true});
  }

  return {
    stepIndex,
    draft,
    isRequestingPermission,
    updateDraft: (changes: Partial<NotificationPrefs>) =>
      setDraft({...draft, ...changes}),
    showPreviousStep,
    showNextStep: () => setStepIndex(stepIndex + 1),
    finishWithAlerts,
    finishWithoutAlerts: () => completeOnboarding(draft),
    skipOnboarding: () => completeOnboarding(DEFAULT_PREFS),
  };
}
