import {useTranslation} from 'react-i18next';
import {SUPPLY_TYPES} from '../../constants/supplyTypes';
import type {FollowedSelection} from '../../types/prefs.types';
import {toggleValue} from '../../utils/selection';
import {DividedCard} from '../ui/DividedCard';
import {OptionRow} from '../ui/OptionRow';
import {RegionGrid} from '../ui/RegionGrid';

interface PickerProps {
  selection: FollowedSelection;
  onChange: (changes: Partial<FollowedSelection>) => void;
}

export function RegionPicker({selection: {regions}, onChange}: PickerProps) {
  return (
    <RegionGrid
      selectedCodes={regions}
      onPressRegion={code => onChange({regions: toggleValue(regions, code)})}
      onPressAll={() => onChange({regions: []})}
    />
  );
}

export function SupplyTypePicker({
  selection: {supplyTypes},
  onChange,
}: PickerProps) {
  const {t} = useTranslation();
  return (
    <DividedCard>
      <OptionRow
        role="checkbox"
        title={t('common.all')}
        description={t('settings.supplyTypeDescriptions.all')}
        isSelected={supplyTypes.length === 0}
        onPress={() => onChange({supplyTypes: []})}
      />
      {SUPPLY_TYPES.map(supplyType => (
        <OptionRow
          key={supplyType}
          role="checkbox"
          title={t(`common.supplyTypes.${supplyType}`)}
          description={t(`settings.supplyTypeDescriptions.${supplyType}`)}
          isSelected={supplyTypes.includes(supplyType)}
          onPress={() =>
            onChange({supplyTypes: toggleValue(supplyTypes, supplyType)})
          }
        />
      ))}
    </DividedCard>
  );
}
