import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import type {ProcessStep} from '../../types/guide.types';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {NoticeBar} from '../ui/NoticeBar';

interface ProcessStepCardProps {
  step: ProcessStep;
  stepNumber: number;
}

export function ProcessStepCard({step, stepNumber}: ProcessStepCardProps) {
  const language = useLanguage();
  return (
    <Card accessible testID="process-step" className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <View className="min-h-10 min-w-10 items-center justify-center rounded-full bg-primary px-3.5">
          <AppText variant="cardTitle" tone="on-primary">
            {stepNumber}
          </AppText>
        </View>
        <AppText
          role="heading"
          variant="cardTitle"
          tone="heading"
          className="flex-1">
          {step.title[language]}
        </AppText>
      </View>
      <AppText tone="muted">{step.description[language]}</AppText>
      {step.warning && <NoticeBar message={step.warning[language]} />}
    </Card>
  );
}
