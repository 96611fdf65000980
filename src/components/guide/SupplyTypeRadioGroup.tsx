import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SupplyType} from '../../types/announcement.types';
import {Chip} from '../ui/Chip';

interface SupplyTypeRadioGroupProps {
  supplyTypes: SupplyType[];
  selectedType: SupplyType;
  onChange: (supplyType: SupplyType) => void;
}

/** Wraps instead of scrolling, so that a preselected type is always visible. */
export function SupplyTypeRadioGroup({
  supplyTypes,
  selectedType,
  onChange,
}: SupplyTypeRadioGroupProps) {
  const {t} = useTranslation();
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {supplyTypes.map(supplyType => (
        <Chip
          key={supplyType}
          role="radio"
          label={t(`common.supplyTypes.${supplyType}`)}
          isSelected={supplyType === selectedType}
          onPress={() => onChange(supplyType)}
        />
      ))}
    </View>
  );
}
