import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {getDistrictName} from '../../utils/prices/districts';
import {AppText} from '../ui/AppText';
import {Chip} from '../ui/Chip';
import {ChipRow} from '../ui/ChipRow';

interface DistrictChipsProps {
  districtCodes: string[];
  selectedCode: string;
  onChange: (districtCode: string) => void;
}

export function DistrictChips({
  districtCodes,
  selectedCode,
  onChange,
}: DistrictChipsProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const label = t('prices.comparison.districts');
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      <AppText variant="captionStrong" tone="muted" className="px-1">
        {label}
      </AppText>
      <ChipRow>
        {districtCodes.map(code => (
          <Chip
            key={code}
            role="radio"
            label={getDistrictName(code, language)}
            isSelected={code === selectedCode}
            onPress={() => onChange(code)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
