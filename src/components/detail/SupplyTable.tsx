import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SupplyType, SupplyUnit} from '../../types/announcement.types';
import {formatArea, formatNumber} from '../../utils/formatNumber';
import {
  type AmountField,
  formatAmountLines,
  formatUnitType,
} from '../../utils/detail/supplyTable';
import {AppText} from '../ui/AppText';
import {Divider} from '../ui/Divider';
import {ExpandableRows} from '../ui/ExpandableRows';
import {useIsLargeText} from '../ui/LargeTextContext';

const INITIAL_ROW_COUNT = 8;

interface TableRowProps {
  typeCell: ReactNode;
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

function TableRow({typeCell, amountCell}: TableRowProps) {
  if (useIsLargeText()) {
    return (
      <View accessible className="items-start py-3">
        {typeCell}
        {amountCell}
      </View>
    );
  }
  return (
    <View accessible className="flex-row gap-3 py-3">
      <View className="flex-1">{typeCell}</View>
      <View className="max-w-[60%] items-end">{amountCell}</View>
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
  const {unitType, category, exclusiveAreaM2, units: count} = unit;
  return (
    <>
      <AppText>
        <AppText variant="bodyStrong" tone="heading">
          {unitType
            ? formatUnitType(unitType)
            : category ?? t('detail.supply.anyUnitType')}
        </AppText>
        {unitType && category ? ` ${category}` : null}
      </AppText>
      <View className="max-w-full flex-row flex-wrap gap-x-2">
        <AppText variant="caption" tone="muted" className="shrink">
          {exclusiveAreaM2
            ? formatArea(exclusiveAreaM2)
            : t('detail.supply.unknownArea')}
        </AppText>
        {count ? (
          <AppText variant="captionStrong" tone="info">
            {t('detail.supply.unitCount', {
              count,
              countText: formatNumber(count),
            })}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

function AmountCell({unit, amountFields}: AmountCellProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const [firstLine, ...otherLines] = formatAmountLines(unit, amountFields);
  const isFirstAmountKnown = Boolean(unit[amountFields[0]]);
  return (
    <>
      {isLargeText && (
        <AppText variant="caption" tone="muted" className="mt-2">
          {t(`detail.supply.amountColumns.${amountFields[0]}`)}
        </AppText>
      )}
      <AppText
        variant={isFirstAmountKnown ? 'bodyStrong' : 'caption'}
        tone={isFirstAmountKnown ? 'heading' : 'muted'}>
        {firstLine}
      </AppText>
      {otherLines.map(line => (
        <AppText key={line} variant="caption" tone="muted">
          {line}
        </AppText>
      ))}
    </>
  );
}

/** With large text, a row's cells are stacked and labelled, and there is no header row. */
export function SupplyTable({
  supplyType,
  units,
  amountFields,
}: SupplyTableProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const typeColumn = supplyType === 'commercial' ? 'shopColumn' : 'typeColumn';
  const amountTitle = amountFields
    .map(field => t(`detail.supply.amountColumns.${field}`))
    .join(' · ');
  return (
    <View>
      {!isLargeText && (
        <>
          <TableRow
            typeCell={<ColumnTitle title={t(`detail.supply.${typeColumn}`)} />}
            amountCell={<ColumnTitle title={amountTitle} />}
          />
          <Divider />
        </>
      )}
      <ExpandableRows initialCount={INITIAL_ROW_COUNT}>
        {units.map((unit, index) => (
          <TableRow
            key={index}
            typeCell={<TypeCell unit={unit} />}
            amountCell={<AmountCell unit={unit} amountFields={amountFields} />}
          />
        ))}
      </ExpandableRows>
    </View>
  );
}
