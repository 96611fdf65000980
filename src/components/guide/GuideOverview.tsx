import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Guide} from '../../types/guide.types';
import {Card} from '../ui/Card';
import {ListRow} from '../ui/ListRow';
import {FaqByTopic} from './FaqByTopic';
import {GuideDisclaimer} from './GuideDisclaimer';
import {IntroductionCard} from './IntroductionCard';
import {MoreHelp} from './MoreHelp';

export function GuideOverview({guide}: {guide: Guide}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IntroductionCard />
      <Card variant="rows">
        <ListRow
          icon="scale-balance"
          title={t('guide.limits.title')}
          description={t('guide.limits.description')}
          onPress={() => navigation.navigate('Limits')}
        />
      </Card>
      <FaqByTopic entries={guide.faqEntries} />
      <MoreHelp helpLines={guide.helpLines} />
      <GuideDisclaimer reviewedOn={guide.reviewedOn} />
    </>
  );
}
