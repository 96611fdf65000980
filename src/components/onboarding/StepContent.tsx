import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OnboardingStep} from '../../hooks/useOnboarding';
import type {NotificationPrefs} from '../../types/prefs.types';
import {RegionPicker, SupplyTypePicker} from '../settings/FollowedPickers';
import {DisclaimerCard} from '../settings/NoteCard';
import {QuietHoursRow} from '../settings/QuietHoursRow';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {useIsLargeText} from '../ui/LargeTextContext';
import {Logo} from '../ui/Logo';
import {ExampleNotifications} from './ExampleNotifications';

interface StepContentProps {
  step: OnboardingStep;
  draft: NotificationPrefs;
  onChange: (changes: Partial<NotificationPrefs>) => void;
}

function StepHeading({step}: {step: OnboardingStep}) {
  const {t} = useTranslation();
  const titleVariant = useIsLargeText() ? 'section' : 'title';
  return (
    <View className="gap-2 py-3">
      <AppText role="heading" variant={titleVariant} tone="heading">
        {t(`onboarding.${step}.title`)}
      </AppText>
      <AppText tone="muted">{t(`onboarding.${step}.description`)}</AppText>
    </View>
  );
}

function WelcomeContent() {
  const logoSize = useIsLargeText() ? 64 : 104;
  return (
    <>
      <View className="grow justify-center gap-4 pt-3">
        <Logo size={logoSize} />
        <StepHeading step="welcome" />
      </View>
      <DisclaimerCard />
    </>
  );
}

export function StepContent({step, draft, onChange}: StepContentProps) {
  if (step === 'welcome') {
    return <WelcomeContent />;
  }
  return (
    <>
      <StepHeading step={step} />
      {step === 'regions' && (
        <RegionPicker selection={draft} onChange={onChange} />
      )}
      {step === 'supplyTypes' && (
        <SupplyTypePicker selection={draft} onChange={onChange} />
      )}
      {step === 'permission' && (
        <>
          <ExampleNotifications selection={draft} />
          <Card variant="rows">
            <QuietHoursRow isOn={draft.quietHours} onChange={onChange} />
          </Card>
        </>
      )}
    </>
  );
}
