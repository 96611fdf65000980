import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';

export function IntroductionCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="featured">
      <View className="absolute bottom-4 right-4 opacity-40">
        <Icon name="clipboard-check-outline" size={68} color="accent" />
      </View>
      <AppText role="heading" variant="section" tone="on-featured">
        {t('guide.introduction.title')}
      </AppText>
      <AppText variant="caption" tone="on-featured-muted">
        {t('guide.introduction.description')}
      </AppText>
      <Button
        variant="accent"
        label={t('guide.introduction.openProcess')}
        trailingIcon="arrow-right"
        onPress={() => navigation.navigate('Process')}
        className="mt-3.5 max-w-full self-start"
      />
    </Card>
  );
}
