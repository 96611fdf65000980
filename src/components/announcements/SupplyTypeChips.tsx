import {useTranslation} from 'react-i18next';
import {SUPPLY_TYPES} from '../../constants/supplyTypes';
import {
  toggleSupplyTypeFilter,
  useFilterStore,
} from '../../stores/filter.store';
import {Chip} from '../ui/Chip';

export function SupplyTypeChips() {
  const {t} = useTranslation();
  const selectedTypes = useFilterStore(state => state.supplyTypes);
  return SUPPLY_TYPES.map(supplyType => (
    <Chip
      key={supplyType}
      label={t(`common.supplyTypes.${supplyType}`)}
      isSelected={selectedTypes.includes(supplyType)}
      onPress={() => toggleSupplyTypeFilter(supplyType)}
    />
  ));
}
