import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Icon} from '../ui/Icon';
import {useIsLargeText} from '../ui/LargeTextContext';

export function IntroductionCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card variant="featured">
      <AppText role="heading" variant="section" tone="on-featured">
        {t('guide.introduction.title')}
      </AppText>
      <AppText variant="caption" tone="on-featured-muted">
        {t('guide.introduction.description')}
      </AppText>
      <View className="mt-3.5 flex-row items-end justify-between">
        <Button
          variant="accent"
          label={t('guide.introduction.openProcess')}
          trailingIcon="arrow-right"
          onPress={() => navigation.navigate('Process')}
          className={isLargeText ? 'flex-1' : 'shrink'}
        />
        {!isLargeText && (
          <View className="opacity-40">
            <Icon name="clipboard-check-outline" size={56} color="accent" />
          </View>
        )}
      </View>
    </Card>
  );
}
