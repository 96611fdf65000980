import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import {getShortRegionName, sortRegionsByName} from '../../utils/regions';
import {Chip} from './Chip';
import {ChipGrid} from './ChipGrid';

// The longest names are 남양주 and Dongducheon.
const GRID_PROPS = {
  ko: {maxColumnCount: 4, labelWidth: 37},
  en: {maxColumnCount: 3, labelWidth: 92},
};

interface RegionGridProps {
  selectedCodes: readonly string[];
  onPressRegion: (code: string) => void;
  /** Makes the grid multi-select and adds an "All" chip, selected while `selectedCodes` is empty. */
  onPressAll?: () => void;
}

export function RegionGrid({
  selectedCodes,
  onPressRegion,
  onPressAll,
}: RegionGridProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <ChipGrid {...GRID_PROPS[language]}>
      {onPressAll && (
        <Chip
          isCompact
          label={t('common.all')}
          isSelected={selectedCodes.length === 0}
          onPress={onPressAll}
        />
      )}
      {sortRegionsByName(language).map(({code}) => (
        <Chip
          key={code}
          isCompact
          role={onPressAll ? 'checkbox' : 'radio'}
          label={getShortRegionName(code, language)}
          isSelected={selectedCodes.includes(code)}
          onPress={() => onPressRegion(code)}
        />
      ))}
    </ChipGrid>
  );
}
