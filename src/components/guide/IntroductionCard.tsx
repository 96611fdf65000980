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
      <AppText role="heading" variant="section" tone="on-featured">
        {t('guide.introduction.title')}
      </AppText>
      <AppText variant="caption" tone="on-featured-muted">
        {t('guide.introduction.description')}
      </AppText>
      <View className="mt-3.5 flex-row items-end">
        <Button
          variant="accent"
          label={t('guide.introduction.openProcess')}
          trailingIcon="arrow-right"
          onPress={() => navigation.navigate('Process')}
          className="shrink"
        />
        {/* If the icon does not fit beside the button, it wraps below the spacer and is hidden. */}
        <View className="h-14 flex-1 flex-row flex-wrap justify-end overflow-hidden opacity-40">
          <View className="h-14 w-px" />
          <Icon name="clipboard-check-outline" size={56} color="accent" />
        </View>
      </View>
    </Card>
  );
}
