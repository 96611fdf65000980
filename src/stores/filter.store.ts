import type {StatusFilter, SupplyType} from '../types/announcement.types';
import {toggleValue} from '../utils/selection';
import {createPersistedStore} from './createPersistedStore';

interface FilterState {
  regions: string[];
  supplyTypes: SupplyType[];
  status: StatusFilter;
}

const NO_FILTERS: FilterState = {regions: [], supplyTypes: [], status: 'all'};

export const useFilterStore = createPersistedStore<FilterState>({
  name: 'filters',
  version: 1,
  initialState: NO_FILTERS,
});

export function updateFilters(filters: Partial<FilterState>): void {
  useFilterStore.setState(filters);
}

export function toggleRegionFilter(code: string): void {
  useFilterStore.setState(({regions}) => ({
    regions: toggleValue(regions, code),
  }));
}

export function toggleSupplyTypeFilter(supplyType: SupplyType): void {
  useFilterStore.setState(({supplyTypes}) => ({
    supplyTypes: toggleValue(supplyTypes, supplyType),
  }));
}

export function clearFilters(): void {
  useFilterStore.setState(NO_FILTERS);
}
