import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AMOUNT_FIELDS} from '../../constants/amountFields';
import {usePreferredRegions} from '../../hooks/usePreferredRegions';
import type {AnnouncementDetail} from '../../types/announcement.types';
import {
  type ComplexGroup,
  groupByComplex,
  selectAmountFields,
  summarizeComplex,
} from '../../utils/detail/supplyTable';
import {AccordionItem} from '../ui/AccordionItem';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {ExpandableRows} from '../ui/ExpandableRows';
import {SectionHeader} from '../ui/SectionHeader';
import {PdfNotice} from './PdfNotice';
import {PdfPageLink} from './PdfPageLink';
import {SupplyTable} from './SupplyTable';

const INITIAL_COMPLEX_COUNT = 5;

interface SupplyCardProps {
  detail: AnnouncementDetail;
  groups: ComplexGroup[];
}

function SupplyCard({detail, groups}: SupplyCardProps) {
  const {t} = useTranslation();
  const {id, supplyType, supplyUnits} = detail;
  const amountFields = selectAmountFields(supplyType, supplyUnits);
  const tableProps = {supplyType, amountFields};

  if (groups.length === 1) {
    const {complexName, units} = groups[0];
    return (
      <Card variant="rows">
        {complexName !== null && (
          <AppText variant="bodyStrong" tone="heading" className="pt-3">
            {complexName}
          </AppText>
        )}
        <SupplyTable units={units} {...tableProps} />
      </Card>
    );
  }
  return (
    <Card variant="rows">
      <ExpandableRows
        initialCount={INITIAL_COMPLEX_COUNT}
        formatButtonLabel={count =>
          t('detail.supply.showMoreComplexes', {count})
        }>
        {groups.map((group, index) => (
          <AccordionItem
            key={group.key}
            title={group.complexName ?? t('detail.supply.otherComplex')}
            description={summarizeComplex(group, amountFields[0]) || undefined}
            isInitiallyExpanded={index === 0}>
            <View className="-mx-2.5 rounded-md bg-background px-2.5">
              <SupplyTable units={group.units} {...tableProps} />
            </View>
            <PdfPageLink announcementId={id} items={group.units} />
          </AccordionItem>
        ))}
      </ExpandableRows>
    </Card>
  );
}

export function SupplySection({detail}: {detail: AnnouncementDetail}) {
  const {t} = useTranslation();
  const groups = groupByComplex(
    detail.supplyUnits,
    usePreferredRegions(detail),
  );
  const hasAmounts = detail.supplyUnits.some(unit =>
    AMOUNT_FIELDS.some(field => unit[field]),
  );
  return (
    <>
      <SectionHeader title={t('detail.supply.title')}>
        {groups.length === 1 && (
          <PdfPageLink announcementId={detail.id} items={detail.supplyUnits} />
        )}
        {groups.length > 1 && (
          <AppText variant="caption" tone="muted">
            {t('detail.supply.complexCount', {count: groups.length})}
          </AppText>
        )}
      </SectionHeader>
      {!hasAmounts && (
        <PdfNotice
          announcementId={detail.id}
          message={t(
            groups.length === 0
              ? 'detail.supply.empty'
              : 'detail.supply.noAmounts',
          )}
        />
      )}
      {groups.length > 0 && <SupplyCard detail={detail} groups={groups} />}
    </>
  );
}
