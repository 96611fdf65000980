import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../hooks/useLanguage';
import {
  findRegionOfDistrict,
  getDistrictName,
} from '../../utils/prices/districts';
import {type Region, REGIONS} from '../../utils/regions';
import {Chip} from '../ui/Chip';
import {DividedCard} from '../ui/DividedCard';
import {OptionRow} from '../ui/OptionRow';
import {RegionGrid} from '../ui/RegionGrid';
import {Sheet} from '../ui/Sheet';

interface DistrictPickerProps {
  districtCode: string;
  onChange: (districtCode: string) => void;
}

/** Asks for a city or county, and then for a 구 if it has any. */
export function DistrictPicker({districtCode, onChange}: DistrictPickerProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [expandedRegion, setExpandedRegion] = useState<Region | null>(null);
  const selection = getDistrictName(districtCode, language);
  const selectedRegion = findRegionOfDistrict(districtCode);

  function openSheet() {
    setExpandedRegion(null);
    setIsOpen(true);
  }

  function selectDistrict(code: string) {
    setIsOpen(false);
    onChange(code);
  }

  function selectRegion(regionCode: string) {
    const region = REGIONS.find(({code}) => code === regionCode);
    if (region?.districts.length) {
      setExpandedRegion(region);
    } else {
      selectDistrict(regionCode);
    }
  }

  return (
    <>
      <Chip
        isSelected
        role="button"
        label={selection}
        accessibilityLabel={t('prices.districtPicker.button', {selection})}
        trailingIcon="chevron-down"
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={
          expandedRegion?.name[language] ?? t('prices.districtPicker.title')
        }
        headerAction={
          expandedRegion && (
            <Chip
              role="button"
              leadingIcon="chevron-left"
              label={t('prices.districtPicker.otherRegions')}
              onPress={() => setExpandedRegion(null)}
            />
          )
        }>
        {expandedRegion ? (
          <DividedCard>
            {expandedRegion.districts.map(({code, name}) => (
              <OptionRow
                key={code}
                role="radio"
                title={name[language]}
                isSelected={code === districtCode}
                onPress={() => selectDistrict(code)}
              />
            ))}
          </DividedCard>
        ) : (
          <RegionGrid
            selectedCodes={selectedRegion ? [selectedRegion.code] : []}
            onPressRegion={selectRegion}
          />
        )}
      </Sheet>
    </>
  );
}
