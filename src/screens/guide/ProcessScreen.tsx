import {useTranslation} from 'react-i18next';
import {GuideDisclaimer} from '../../components/guide/GuideDisclaimer';
import {ProcessStepCard} from '../../components/guide/ProcessStepCard';
import {AppText} from '../../components/ui/AppText';
import {Screen} from '../../components/ui/Screen';
import {ScreenScrollView} from '../../components/ui/ScreenScrollView';
import {StackHeader} from '../../components/ui/StackHeader';
import {useGuide} from '../../hooks/useGuide';

export function ProcessScreen() {
  const {t} = useTranslation();
  const {processSteps, reviewedOn} = useGuide();
  return (
    <Screen>
      <StackHeader title={t('guide.process.title')} />
      <ScreenScrollView tabIndex={0}>
        <AppText role="heading" variant="title" tone="heading">
          {t('guide.process.headline')}
        </AppText>
        {processSteps.map((step, index) => (
          <ProcessStepCard key={index} step={step} stepNumber={index + 1} />
        ))}
        <GuideDisclaimer reviewedOn={reviewedOn} />
      </ScreenScrollView>
    </Screen>
  );
}
