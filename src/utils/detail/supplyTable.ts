import {t} from 'i18next';
import {getLanguage} from '../../i18n';
import type {SupplyType, SupplyUnit} from '../../types/announcement.types';
import {formatExactKrw} from '../formatNumber';
import {groupByKey} from '../groupByKey';
import {getRegionName} from '../regions';

export type AmountField = 'salePriceKrw' | 'depositKrw' | 'monthlyRentKrw';

export interface ComplexGroup {
  key: string;
  complexName: string | null;
  regionCode: string | null;
  units: SupplyUnit[];
}

const DEPOSIT_ONLY_TYPES: SupplyType[] = ['jeonse', 'long_term_jeonse'];

/** The amounts that the table shows. Where the rows have none, the supply type decides. */
export function selectAmountFields(
  supplyType: SupplyType,
  units: readonly SupplyUnit[],
): AmountField[] {
  const hasAmount = (field: AmountField) => units.some(unit => unit[field]);
  const hasRentalAmount =
    hasAmount('depositKrw') || hasAmount('monthlyRentKrw');
  if (
    !hasRentalAmount &&
    (hasAmount('salePriceKrw') || supplyType === 'presale')
  ) {
    return ['salePriceKrw'];
  }
  const fields: AmountField[] = ['depositKrw'];
  if (hasAmount('monthlyRentKrw') || !DEPOSIT_ONLY_TYPES.includes(supplyType)) {
    fields.push('monthlyRentKrw');
  }
  return hasAmount('salePriceKrw') ? [...fields, 'salePriceKrw'] : fields;
}

/** Complexes in `preferredRegions` come first. Those of one region are adjacent, in the source's order. */
export function groupByComplex(
  units: readonly SupplyUnit[],
  preferredRegions: readonly string[],
): ComplexGroup[] {
  const unitsByRegion = groupByKey(units, unit => `${unit.regionCode}`).flatMap(
    ([, regionUnits]) => regionUnits,
  );
  const groups = groupByKey(
    unitsByRegion,
    unit => `${unit.regionCode}:${unit.complexName}`,
  ).map(([key, groupUnits]) => {
    const {complexName, regionCode} = groupUnits[0];
    return {key, complexName, regionCode, units: groupUnits};
  });
  const isPreferred = ({regionCode}: ComplexGroup) =>
    regionCode !== null && preferredRegions.includes(regionCode);
  return [
    ...groups.filter(isPreferred),
    ...groups.filter(group => !isPreferred(group)),
  ];
}

/** Shortens a sale's type code to its usual name: "055.9700A" is "55A". */
export function formatUnitType(unitType: string): string {
  return unitType.replace(/^0?(\d{2,3})\.\d{4}/, '$1');
}

/** Returns null for an unknown amount. */
function formatUnitAmount(unit: SupplyUnit, field: AmountField): string | null {
  const amountKrw = unit[field];
  if (!amountKrw) {
    return null;
  }
  const amount = formatExactKrw(amountKrw);
  return unit.isMinimumAmount
    ? t('detail.supply.minimumAmount', {amount})
    : amount;
}

/** The lines of a row's amount cell. Each line after the first names its amount. */
export function formatAmountLines(
  unit: SupplyUnit,
  fields: readonly AmountField[],
): string[] {
  const unknownText = t('announcements.seeAnnouncement');
  if (fields.every(field => !unit[field])) {
    return [unknownText];
  }
  return fields.map((field, index) => {
    const amount = formatUnitAmount(unit, field);
    if (index === 0) {
      return amount ?? unknownText;
    }
    return amount
      ? t(`detail.supply.labelledAmounts.${field}`, {amount})
      : `${t(`detail.supply.amountColumns.${field}`)}: ${unknownText}`;
  });
}

function formatAreaRange(units: readonly SupplyUnit[]): string | null {
  // Unit types are named after the integer part of their area: 59.93 m² is type 59.
  const areas = units.map(unit => Math.floor(unit.exclusiveAreaM2 ?? 0));
  const bounds = new Set([Math.min(...areas), Math.max(...areas)]);
  return bounds.has(0) ? null : `${[...bounds].join('~')}m²`;
}

function formatCategories(units: readonly SupplyUnit[]): string {
  // One row can list several categories, each with a qualifier: "대학생,청년(소득 없음)".
  const names = units
    .flatMap(({category}) => category?.replace(/\(.*?\)/g, '').split(',') ?? [])
    .map(name => name.trim());
  return [...new Set(names)].filter(Boolean).join(', ');
}

/**
 * "수원시 · 21~36m² · 보증금 3,536만원부터". A range is given only if every row has the value, and
 * the applicant categories replace an unknown amount. Counts are not totalled, because rows that
 * differ only in rent repeat the count of the same homes.
 */
export function summarizeComplex(
  {regionCode, units}: ComplexGroup,
  field: AmountField,
): string {
  const lowestKrw = Math.min(...units.map(unit => unit[field] ?? 0));
  const parts = [
    regionCode && getRegionName(regionCode, getLanguage()),
    formatAreaRange(units),
    lowestKrw > 0
      ? t(`detail.supply.labelledAmounts.${field}`, {
          amount: t('detail.supply.lowestAmount', {
            amount: formatExactKrw(lowestKrw),
          }),
        })
      : formatCategories(units),
  ];
  return parts.filter(Boolean).join(' · ');
}
