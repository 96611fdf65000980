import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ComparisonCard} from '../../components/prices/ComparisonCard';
import {DistrictChips} from '../../components/prices/DistrictChips';
import {PricesBody} from '../../components/prices/PricesBody';
import {Screen} from '../../components/ui/Screen';
import {StackHeader} from '../../components/ui/StackHeader';
import {useAnnouncementDetail} from '../../hooks/useAnnouncementDetail';
import {useUserRegions} from '../../hooks/useUserRegions';
import type {RootScreenProps} from '../../navigation/navigation.types';
import {listDistrictCodes} from '../../utils/prices/districts';
import {listNearbyDistrictCodes} from '../../utils/prices/nearbyPrices';

export function NearbyPricesScreen({route}: RootScreenProps<'NearbyPrices'>) {
  const {t} = useTranslation();
  const userRegions = useUserRegions();
  const {announcement, detail, failure} = useAnnouncementDetail(
    route.params.announcementId,
  );
  const [pickedDistrictCode, setPickedDistrictCode] = useState<string>();
  const districtCodes = announcement
    ? listNearbyDistrictCodes(announcement, userRegions)
    : listDistrictCodes(userRegions[0]);
  const districtCode = pickedDistrictCode ?? districtCodes[0];

  return (
    <Screen>
      <StackHeader title={t('prices.title')} />
      <PricesBody
        districtCode={districtCode}
        onChangeDistrict={setPickedDistrictCode}
        initialDealType={
          announcement?.supplyType === 'presale' ? 'sale' : 'jeonse'
        }>
        {districtCodes.length > 1 && (
          <DistrictChips
            districtCodes={districtCodes}
            selectedCode={districtCode}
            onChange={setPickedDistrictCode}
          />
        )}
        {announcement && (
          <ComparisonCard
            title={announcement.title}
            detail={detail}
            hasFailed={failure !== null}
            districtCode={districtCode}
          />
        )}
      </PricesBody>
    </Screen>
  );
}
