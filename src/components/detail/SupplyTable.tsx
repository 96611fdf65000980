import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SupplyType, SupplyUnit} from '../../types/announcement.types';
import {formatArea, formatNumber} from '../../utils/formatNumber';
import {
  type AmountField,
  formatAmountLines,
} from '../../utils/detail/supplyTable';
import {AppText} from '../ui/AppText';
import {Divider} from '../ui/Divider';
import {ExpandableRows} from '../ui/ExpandableRows';

const INITIAL_ROW_COUNT = 8;

interface TableRowProps {
  typeCell: ReactNode;
  countCell: ReactNode;
  amountCell: ReactNode;
}

interface AmountCellProps {
  unit: SupplyUnit;
  amountFields: AmountField[];
}

interface SupplyTableProps {
  supplyType: SupplyType;
  units: SupplyUnit[];
  amountFields: AmountField[];
}

/** With large text, the amount cell wraps onto a line of its own. */
function TableRow({typeCell, countCell, amountCell}: TableRowProps) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-1 py-3">
      <View className="min-w-[88px] flex-1">{typeCell}</View>
      <View className="min-w-8 items-end">{countCell}</View>
      <View className="ml-auto min-w-[40%] max-w-full items-end pl-2">
        {amountCell}
      </View>
    </View>
  );
}

function ColumnTitle({title}: {title: string}) {
  return (
    <AppText variant="badge" tone="muted">
      {title}
    </AppText>
  );
}

function TypeCell({unit}: {unit: SupplyUnit}) {
  const {t} = useTranslation();
  const {unitType, category, exclusiveAreaM2} = unit;
  return (
    <>
      <AppText>
        <AppText variant="bodyStrong" tone="heading">
          {unitType ?? category ?? t('detail.supply.anyUnitType')}
        </AppText>
        {unitType && category ? ` ${category}` : null}
      </AppText>
      <AppText variant="caption" tone="muted">
        {exclusiveAreaM2
          ? formatArea(exclusiveAreaM2)
          : t('detail.supply.unknownArea')}
      </AppText>
    </>
  );
}

/** Names its unit, because the count of a wrapped row is not under its column title. */
function CountCell({count}: {count: number | null}) {
  const {t} = useTranslation();
  return count ? (
    <AppText variant="caption" className="text-right">
      {t('detail.supply.unitCount', {count, countText: formatNumber(count)})}
    </AppText>
  ) : (
    <AppText aria-hidden tone="muted">
      –
    </AppText>
  );
}

function AmountCell({unit, amountFields}: AmountCellProps) {
  const [firstLine, ...otherLines] = formatAmountLines(unit, amountFields);
  const isFirstAmountKnown = Boolean(unit[amountFields[0]]);
  return (
    <>
      <AppText
        variant={isFirstAmountKnown ? 'bodyStrong' : 'caption'}
        tone={isFirstAmountKnown ? 'heading' : 'muted'}
        className="text-right">
        {firstLine}
      </AppText>
      {otherLines.map(line => (
        <AppText
          key={line}
          variant="caption"
          tone="muted"
          className="text-right">
          {line}
        </AppText>
      ))}
    </>
  );
}

export function SupplyTable({
  supplyType,
  units,
  amountFields,
}: SupplyTableProps) {
  const {t} = useTranslation();
  const typeColumn = supplyType === 'commercial' ? 'shopColumn' : 'typeColumn';
  const amountTitle = amountFields
    .map(field => t(`detail.supply.amountColumns.${field}`))
    .join(' · ');
  return (
    <View>
      <TableRow
        typeCell={<ColumnTitle title={t(`detail.supply.${typeColumn}`)} />}
        countCell={<ColumnTitle title={t('detail.supply.countColumn')} />}
        amountCell={<ColumnTitle title={amountTitle} />}
      />
      <Divider />
      <ExpandableRows initialCount={INITIAL_ROW_COUNT}>
        {units.map((unit, index) => (
          <TableRow
            key={index}
            typeCell={<TypeCell unit={unit} />}
            countCell={<CountCell count={unit.units} />}
            amountCell={<AmountCell unit={unit} amountFields={amountFields} />}
          />
        ))}
      </ExpandableRows>
    </View>
  );
}
