import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSupplyTypeGuidance} from '../../hooks/useSupplyTypeGuidance';
import type {
  AnnouncementDetail,
  EligibilityItem,
} from '../../types/announcement.types';
import {groupByKey} from '../../utils/groupByKey';
import {AccordionItem} from '../ui/AccordionItem';
import {AppText} from '../ui/AppText';
import {DividedCard} from '../ui/DividedCard';
import {SectionHeader} from '../ui/SectionHeader';
import {TextLink} from '../ui/TextLink';
import {PdfNotice} from './PdfNotice';
import {PdfPageLink} from './PdfPageLink';

// A longer first category would push the names of the others off the screen.
const MAX_EXPANDED_TEXT_LENGTH = 200;

interface EligibilityAccordionProps {
  announcementId: string;
  items: EligibilityItem[];
}

function Requirement({text}: {text: string}) {
  return (
    <View className="flex-row gap-2 pb-1">
      <AppText aria-hidden tone="muted">
        •
      </AppText>
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

function EligibilityAccordion({
  announcementId,
  items,
}: EligibilityAccordionProps) {
  const categories = groupByKey(
    [...items].sort((first, second) => first.order - second.order),
    item => item.category,
  );
  const [, firstItems] = categories[0];
  const isFirstExpanded =
    categories.length === 1 ||
    firstItems.map(item => item.text).join('').length <=
      MAX_EXPANDED_TEXT_LENGTH;
  return (
    <DividedCard>
      {categories.map(([category, categoryItems], categoryIndex) => (
        <AccordionItem
          key={category}
          title={category}
          isInitiallyExpanded={categoryIndex === 0 && isFirstExpanded}>
          {categoryItems.map(({text}, index) => (
            <Requirement key={index} text={text} />
          ))}
          <PdfPageLink announcementId={announcementId} items={categoryItems} />
        </AccordionItem>
      ))}
    </DividedCard>
  );
}

export function EligibilitySection({detail}: {detail: AnnouncementDetail}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, supplyType} = detail;
  const guidance = useSupplyTypeGuidance(supplyType);
  const isGeneralGuidance = detail.eligibilityItems.length === 0;
  const {eligibilityItems} = isGeneralGuidance ? guidance : detail;
  const hasItems = eligibilityItems.length > 0;

  return (
    <>
      <SectionHeader title={t('detail.eligibility.title')}>
        {supplyType !== 'commercial' && (
          <TextLink
            label={t('detail.eligibility.limitsLink')}
            onPress={() => navigation.navigate('Limits', {supplyType})}
          />
        )}
      </SectionHeader>
      {isGeneralGuidance && (
        <PdfNotice
          announcementId={id}
          message={t(
            `detail.eligibility.${hasItems ? 'generalGuidance' : 'empty'}`,
            {supplyType: t(`common.supplyTypes.${supplyType}`)},
          )}
        />
      )}
      {hasItems && (
        <EligibilityAccordion announcementId={id} items={eligibilityItems} />
      )}
    </>
  );
}
