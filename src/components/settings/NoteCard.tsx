import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Icon, type IconName} from '../ui/Icon';
import {useIsLargeText} from '../ui/LargeTextContext';

interface NoteCardProps {
  icon: IconName;
  title: string;
  description: string;
}

export function NoteCard({icon, title, description}: NoteCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="flex-row gap-3">
      {!isLargeText && <Icon name={icon} color="warning" />}
      <View className="flex-1 gap-1">
        <AppText variant="bodyStrong" tone="heading">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      </View>
    </Card>
  );
}

export function DisclaimerCard() {
  const {t} = useTranslation();
  return (
    <NoteCard
      icon="information-outline"
      title={t('settings.disclaimer.title')}
      description={t('settings.disclaimer.description')}
    />
  );
}
