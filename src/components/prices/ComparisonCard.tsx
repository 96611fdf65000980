import {useTranslation} from 'react-i18next';
import {AMOUNT_FIELDS} from '../../constants/amountFields';
import type {
  AnnouncementDetail,
  SupplyUnit,
} from '../../types/announcement.types';
import {formatUnitType} from '../../utils/detail/supplyTable';
import {formatArea, formatKrw} from '../../utils/formatNumber';
import {findComparisonUnit} from '../../utils/prices/nearbyPrices';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {useIsLargeText} from '../ui/LargeTextContext';

interface ComparisonCardProps {
  title: string;
  /** Null until the announcement's supply rows are loaded. */
  detail: AnnouncementDetail | null;
  hasFailed: boolean;
  districtCode: string;
}

function UnitTerms({unit}: {unit: SupplyUnit}) {
  const {t} = useTranslation();
  const {complexName, unitType, category, exclusiveAreaM2} = unit;
  const isLargeText = useIsLargeText();
  const suffix = unit.isMinimumAmount ? '~' : '';
  const amounts = AMOUNT_FIELDS.flatMap(field =>
    unit[field] === null
      ? []
      : t(`prices.comparison.amounts.${field}`, {
          amount: formatKrw(unit[field]) + suffix,
        }),
  );
  const area = exclusiveAreaM2 === null ? null : formatArea(exclusiveAreaM2);
  const unitDescription = [unitType && formatUnitType(unitType), category, area]
    .filter(Boolean)
    .join(' · ');
  const description = [complexName, unitDescription].filter(Boolean).join('\n');
  return (
    <>
      <AppText
        variant={amounts.length > 0 && !isLargeText ? 'section' : 'cardTitle'}
        tone="on-featured">
        {amounts.join(isLargeText ? '\n' : ' · ') ||
          t('detail.supply.noAmounts')}
      </AppText>
      {description !== '' && (
        <AppText variant="caption" tone="on-featured-muted">
          {description}
        </AppText>
      )}
    </>
  );
}

export function ComparisonCard({
  title,
  detail,
  hasFailed,
  districtCode,
}: ComparisonCardProps) {
  const {t} = useTranslation();
  const unit = detail && findComparisonUnit(detail, districtCode);
  const requestStatus = t(
    hasFailed ? 'prices.comparison.unavailable' : 'common.loading',
  );
  return (
    <Card accessible variant="featured" className="gap-0.5">
      <AppText variant="caption" tone="on-featured-muted" numberOfLines={1}>
        {t('prices.comparison.caption')} · {title}
      </AppText>
      {unit ? (
        <UnitTerms unit={unit} />
      ) : (
        <AppText variant="cardTitle" tone="on-featured">
          {detail ? t('prices.comparison.noAmounts') : requestStatus}
        </AppText>
      )}
    </Card>
  );
}
