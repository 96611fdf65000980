import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PricesBody} from '../../components/prices/PricesBody';
import {Screen} from '../../components/ui/Screen';
import {TabHeader} from '../../components/ui/TabHeader';
import {useUserRegions} from '../../hooks/useUserRegions';
import {listDistrictCodes} from '../../utils/prices/districts';

export function PricesScreen() {
  const {t} = useTranslation();
  const [userRegion] = useUserRegions();
  const [pickedDistrictCode, setPickedDistrictCode] = useState<string>();
  return (
    <Screen>
      <TabHeader title={t('prices.title')} />
      <PricesBody
        districtCode={pickedDistrictCode ?? listDistrictCodes(userRegion)[0]}
        onChangeDistrict={setPickedDistrictCode}
        initialDealType="jeonse"
      />
    </Screen>
  );
}
