import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../ui/Button';

export function DetailActions({announcementId}: {announcementId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outline"
        leadingIcon="file-document-outline"
        label={t('detail.viewPdf')}
        onPress={() => navigation.navigate('PdfViewer', {announcementId})}
        className="min-w-[46%] shrink grow"
      />
      <Button
        variant="outline"
        leadingIcon="chart-line"
        label={t('detail.nearbyPrices')}
        onPress={() => navigation.navigate('NearbyPrices', {announcementId})}
        className="min-w-[46%] shrink grow"
      />
    </View>
  );
}
