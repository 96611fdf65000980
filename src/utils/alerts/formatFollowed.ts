import {t} from 'i18next';
import {getLanguage} from '../../i18n';
import type {SupplyType} from '../../types/announcement.types';
import {getShortRegionName} from '../regions';

const MAX_NAME_COUNT = 3;

/** "수원, 용인, 하남 외 2". */
function formatNames(allNames: string[]): string {
  const names = allNames.slice(0, MAX_NAME_COUNT).join(', ');
  const count = allNames.length - MAX_NAME_COUNT;
  return count > 0 ? t('settings.namesAndOthers', {names, count}) : names;
}

export function formatFollowedRegions(regions: string[]): string {
  return regions.length === 0
    ? t('settings.regions.all')
    : formatNames(regions.map(code => getShortRegionName(code, getLanguage())));
}

export function formatFollowedSupplyTypes(supplyTypes: SupplyType[]): string {
  return supplyTypes.length === 0
    ? t('settings.supplyTypes.all')
    : formatNames(supplyTypes.map(type => t(`common.supplyTypes.${type}`)));
}
