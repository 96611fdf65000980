import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {getShortRegionName, sortRegionsByName} from '../../utils/regions';
import {Chip} from './Chip';

// Minimum widths, so that a cell grows and wraps when the text is enlarged.
const CELL_WIDTH_CLASSES = {
  ko: 'min-w-[25%]',
  en: 'min-w-[50%] min-[380px]:min-w-[33%]',
};

interface RegionGridProps {
  selectedCodes: readonly string[];
  onPressRegion: (code: string) => void;
  /** Makes the grid multi-select and adds an "All" chip, selected while `selectedCodes` is empty. */
  onPressAll?: () => void;
}

function GridCell({children}: PropsWithChildren) {
  return (
    <View
      className={`max-w-full grow p-1 ${CELL_WIDTH_CLASSES[useLanguage()]}`}>
      {children}
    </View>
  );
}

export function RegionGrid({
  selectedCodes,
  onPressRegion,
  onPressAll,
}: RegionGridProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {onPressAll && (
        <GridCell>
          <Chip
            isCompact
            label={t('common.all')}
            isSelected={selectedCodes.length === 0}
            onPress={onPressAll}
          />
        </GridCell>
      )}
      {sortRegionsByName(language).map(({code}) => (
        <GridCell key={code}>
          <Chip
            isCompact
            role={onPressAll ? 'checkbox' : 'radio'}
            label={getShortRegionName(code, language)}
            isSelected={selectedCodes.includes(code)}
            onPress={() => onPressRegion(code)}
          />
        </GridCell>
      ))}
    </View>
  );
}
